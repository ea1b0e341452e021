import { Router } from "express";
import type { RouteContext } from "../context";

export function alertRoutes({ database, cache }: RouteContext): Router {
  return Router();
}
