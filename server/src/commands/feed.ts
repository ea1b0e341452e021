import { Argument, program } from "commander";
import { runFeed } from "../feeds/runFeed";
import { FEED_KINDS, readFeed, type FeedKind } from "../feeds/settings";
import { runImport } from "./runImport";

await program
  .name("npm run feed --")
  .description("Fetches the newest data of one kind from FEED_<KIND>_URL and imports it.")
  .addArgument(new Argument("<kind>", "what to fetch").choices(FEED_KINDS))
  .showHelpAfterError()
  .action((kind: FeedKind) => runImport((context) => runFeed(readFeed(kind, process.env), context)))
  .parseAsync();
