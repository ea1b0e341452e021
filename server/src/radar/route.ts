import { Router } from "express";
import type { RouteContext } from "../context";

export function radarRoutes({ database, cache }: RouteContext): Router {
  return Router();
}
