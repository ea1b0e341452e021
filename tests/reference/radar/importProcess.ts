// Imports radar in a process of its own, which kills itself as it turns to the last file.
import { withDatabase } from "@fairlead/server/database";
import { importRadar } from "@fairlead/server/radar/import";

const [url, now, ...files] = process.argv.slice(2);

void withDatabase(url, async (database) => {
  const report = (line: string) => {
    if (line === `Reading ${files.at(-1)}.`) process.kill(process.pid, "SIGKILL");
  };
  await importRadar(files, { database, clock: () => Date.parse(now), report });
});
