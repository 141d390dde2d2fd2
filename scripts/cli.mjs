// Runs the product's command from a clone, installing and building first what is missing.
import { buildAll, buildServer, install } from "./prepare.mjs";

install();
if (process.argv[2] === "start") buildAll();
else buildServer();
await import("../dist/server/cli.js");
