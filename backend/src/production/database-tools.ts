import { execFile } from "node:child_process";
import { promisify } from "node:util";

import { CommandError } from "../commands/command-error";

async function runTool(tool: "pg_dump" | "pg_restore", databaseUrl: string, args: string[], advice: string) {
  // Other users of the machine can read a command's arguments, but not its environment.
  const url = new URL(databaseUrl);
  const env = { ...process.env, ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
  url.password = "";
  await promisify(execFile)(tool, ["--no-owner", "--no-privileges", "--no-password", `--dbname=${url.href}`, ...args], {
    env,
  }).catch((error: NodeJS.ErrnoException & { stderr?: string }) => {
    if (error.code === "ENOENT") throw new CommandError(`${tool} was not found. Install PostgreSQL's client tools.`);
    throw new CommandError(`${error.stderr?.split("\n")[0]}\n${advice}`);
  });
}

export const dumpDatabase = (databaseUrl: string, file: string) =>
  runTool("pg_dump", databaseUrl, ["--format=custom", `--file=${file}`], "No backup was made.");

export const loadDatabase = (databaseUrl: string, file: string) =>
  runTool(
    "pg_restore",
    databaseUrl,
    ["--single-transaction", file],
    "Nothing was changed. DATABASE_URL must name a new, empty database.",
  );
