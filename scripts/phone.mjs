// Starts Expo's development server for the phone app, pointed at the trial.
import { join } from "node:path";

import { install, root, run } from "./prepare.mjs";

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://localhost:${process.env.PORT ?? 4000}`;

install();
console.error(
  `\n▶ The app will call ${apiUrl}. For a phone on your network, run \`npm start -- --lan\` and use the command that it prints.`,
);
run("npx", ["expo", "start", ...process.argv.slice(2)], {
  cwd: join(root, "frontend/phone"),
  env: { EXPO_PUBLIC_API_URL: apiUrl },
  stdio: "inherit",
});
