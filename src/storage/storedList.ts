import { proxy, ref } from "valtio";
import type { z } from "zod";
import { logFailure } from "@/log";
import { selectRows } from "@/storage/sql";

export interface ListState<Row> {
  status: "loading" | "ready" | "failed";
  rows: readonly Row[];
}

interface StoredList<Row> {
  state: ListState<Row>;
  /** The first read, when the app starts. */
  load(): Promise<void>;
  /** Call it after each write. */
  refresh(): Promise<void>;
}

/** A query's rows, mirrored in memory for the screens. SQLite stays the truth. */
export function storedList<Row>(rowSchema: z.ZodType<Row>, query: string): StoredList<Row> {
  const state = proxy<ListState<Row>>({ status: "loading", rows: [] });

  async function refresh(): Promise<void> {
    try {
      state.rows = ref(await selectRows(rowSchema, query));
      state.status = "ready";
    } catch (error) {
      logFailure("Reading a list")(error);
      state.status = "failed";
    }
  }

  function load(): Promise<void> {
    state.status = "loading";
    state.rows = [];
    return refresh();
  }

  return { state, load, refresh };
}
