import { openDatabaseAsync } from "expo-sqlite";
import type { Sql } from "@/services";

export function openDatabase(): Promise<Sql> {
  return openDatabaseAsync("fairlead.db");
}
