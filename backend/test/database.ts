import type { FastifyBaseLogger } from "fastify";
import { createHash, randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readdir, readFile, rename, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import pg from "pg";

import { MIGRATIONS } from "../src/database/connection";
import { openEmbeddedDatabase } from "../src/database/embedded";
import { openPostgres } from "../src/database/postgres";
import { packagePath } from "../src/paths";

/** A PostgreSQL server on which tests may create databases. Without one they use PGlite. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export async function onServer(statement: string) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function emptyPostgres(options = "") {
  if (!POSTGRES_URL) throw new Error("Set TEST_DATABASE_URL to a PostgreSQL server on which databases may be created.");
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await onServer(`create database ${name} ${options}`);
  const url = Object.assign(new URL(POSTGRES_URL), { pathname: name }).href;
  return { url, drop: () => onServer(`drop database ${name} with (force)`) };
}

export async function freshPostgres(log: FastifyBaseLogger, options?: string) {
  const { url, drop } = await emptyPostgres(options);
  // Benchmarks seed with statements that take minutes.
  const connection = await openPostgres(url, log, { query_timeout: undefined });
  return { ...connection, url, close: () => connection.close().then(drop) };
}

// Making a PGlite database takes seconds, and loading a copy of one much less.
async function migratedImage() {
  const hash = createHash("sha256").update(
    await readFile(packagePath("node_modules/@electric-sql/pglite/package.json")),
  );
  for (const file of await readdir(MIGRATIONS.migrationsFolder, { recursive: true })) {
    if (/\.(sql|json)$/.test(file)) hash.update(await readFile(join(MIGRATIONS.migrationsFolder, file)));
  }
  const path = packagePath(`.cache/database-${hash.digest("hex")}.tar`);
  if (!existsSync(path)) {
    const { client } = await openEmbeddedDatabase({});
    const partial = `${path}.${randomUUID()}`;
    await mkdir(dirname(path), { recursive: true });
    await writeFile(partial, Buffer.from(await (await client.dumpDataDir("none")).arrayBuffer()));
    await rename(partial, path);
    await client.close();
  }
  return new Blob([await readFile(path)]);
}

export const freshDatabase = async (log) =>
  POSTGRES_URL ? freshPostgres(log) : openEmbeddedDatabase({ loadDataDir: await migratedImage() });
