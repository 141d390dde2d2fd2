import { execFile } from "node:child_process";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { rootCertificates } from "node:tls";
import { promisify } from "node:util";

import { CommandError } from "../commands/command-error";

async function runTool(tool: "pg_dump" | "pg_restore", databaseUrl: string, args: string[], advice: string) {
  // The tools know no public authority, so they get the ones that the server trusts. The address's `sslrootcert` wins.
  const scratch = await mkdtemp(join(tmpdir(), "authorities-"));
  const PGSSLROOTCERT = join(scratch, "root.crt");
  await writeFile(PGSSLROOTCERT, rootCertificates.join("\n"));

  // Other users of the machine can read a command's arguments, but not its environment.
  const url = new URL(databaseUrl);
  const env = { PGSSLROOTCERT, ...process.env, ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
  url.password = "";
  const options = ["--no-owner", "--no-privileges", "--no-password", `--dbname=${url.href}`];
  await promisify(execFile)(tool, [...options, ...args], { env })
    .catch((error: NodeJS.ErrnoException & { stderr?: string }) => {
      if (error.code === "ENOENT") throw new CommandError(`${tool} was not found. Install PostgreSQL's client tools.`);
      throw new CommandError(`${error.stderr?.split("\n")[0]}\n${advice}`);
    })
    .finally(() => rm(scratch, { recursive: true }));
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
