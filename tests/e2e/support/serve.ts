import { serveBuiltPreview } from "../../../dev/run/builtPreview";

process.once("SIGTERM", await serveBuiltPreview());
