import { Router } from "express";
import type { RouteContext } from "../context";

export function placeRoutes({ database, cache }: RouteContext): Router {
  return Router();
}
