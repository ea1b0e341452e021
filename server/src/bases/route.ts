import { Router } from "express";
import type { RouteContext } from "../context";

export function baseRoutes({ database, cache }: RouteContext): Router {
  return Router();
}
