import { weatherSnapshotSchema } from "@fairlead/core/api/weather";
import { setUpServer } from "../support/testServer";
import { NEWPORT, storeTestRun, type TestRun } from "./runs";

/** The test server, with ways to store a run and to read /weather past its cache. */
export function setUpWeatherServer(startIso: string, options?: { keepData: boolean }) {
  const server = setUpServer(startIso, options);
  let requests = 0;

  async function weather(query = NEWPORT) {
    const response = await server.get(`/weather?${query}&request=${requests++}`).expect(200);
    return weatherSnapshotSchema.parse(response.body);
  }

  return {
    ...server,
    weather,
    current: async (query?: string) => (await weather(query)).current,
    hours: async (query?: string) => (await weather(query)).days.flatMap((day) => day.hours),
    store: (run?: TestRun) => storeTestRun(server.importContext, run),
  };
}
