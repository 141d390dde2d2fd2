// Rebuilds browser builds by name: `node scripts/build-client.mjs phone web`.
import { buildClient } from "./prepare.mjs";

for (const client of process.argv.slice(2)) buildClient(client);
