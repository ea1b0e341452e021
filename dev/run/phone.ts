// `npm run ios` and `npm run android`
import { exitOnSettingsError } from "@fairlead/server/settings";
import { networkInterfaces } from "node:os";
import { startDevApi } from "./devApi";
import { developmentBuildSettings } from "./developmentBuild";
import { runExpo } from "./expo";

/** This machine as a phone on the same network sees it. */
function localAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((each) => each?.family === "IPv4" && !each.internal)?.address ?? "localhost"
  );
}

async function main(): Promise<void> {
  const [platform, ...options] = process.argv.slice(2);
  const apiPort = await startDevApi();
  const apiUrl = `http://${process.env.HOST ?? localAddress()}:${apiPort}`;
  console.log(`The phone will use ${apiUrl}. Set HOST if it should use another address.`);
  await runExpo([`run:${platform}`, "--device", ...options], developmentBuildSettings(apiUrl));
  process.exit();
}

main().catch(exitOnSettingsError);
