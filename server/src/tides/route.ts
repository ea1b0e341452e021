import { Router } from "express";
import type { RouteContext } from "../context";

export function tideRoutes({ database, cache }: RouteContext): Router {
  return Router();
}
