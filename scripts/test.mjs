// Runs every suite, or those named: `npm test -- server browser`.
import { ensureChromium } from "./chromium.mjs";
import { buildAll, buildServer, FOR_BABEL, install, run } from "./prepare.mjs";

const stdio = "inherit";

const SUITES = {
  server: () => run("npx", ["vitest", "run"], { stdio }),
  phone() {
    buildServer();
    run("npm", ["test", "--workspace", "frontend/phone"], { stdio, env: FOR_BABEL });
  },
  async browser() {
    const env = { CHROMIUM_PATH: await ensureChromium() };
    buildAll();
    run("npx", ["playwright", "test"], { stdio, env });
  },
};

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
if (!chosen.every((name) => name in SUITES)) {
  console.error(`The suites are: ${Object.keys(SUITES).join(", ")}.`);
  process.exit(2);
}

install();
for (const name of chosen) {
  console.error(`\n▶ Testing: ${name}`);
  await SUITES[name]();
}
