import { Router } from "express";
import type { RouteContext } from "../context";

export function weatherRoutes({ database, cache }: RouteContext): Router {
  return Router();
}
