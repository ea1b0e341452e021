// Imports a forecast in a process of its own, which kills itself at the given line of progress.
import { withDatabase } from "@fairlead/server/database";
import { importForecast } from "@fairlead/server/weather/import";

const [url, now, file, fatalLine] = process.argv.slice(2);

void withDatabase(url, async (database) => {
  const report = (line: string) => {
    if (line === fatalLine) process.kill(process.pid, "SIGKILL");
  };
  await importForecast([file], { database, clock: () => Date.parse(now), report });
});
