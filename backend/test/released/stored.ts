// What a release leaves on a customer's disks, kept in a folder named for its version.
import { readdirSync } from "node:fs";
import { join } from "node:path";

import { packagePath } from "../../src/paths";

const FIXTURES = packagePath("backend/test/released/fixtures");

export const releases = () => readdirSync(FIXTURES);

export const storedBy = (version: string) => ({
  /** A production database, as pg_dump writes it. */
  dump: join(FIXTURES, version, "database.sql.br"),
  /** The same rows as the trial's embedded database stores them. */
  embedded: join(FIXTURES, version, "trial-database.tar.br"),
  files: join(FIXTURES, version, "files"),
  /** What people saw before the upgrade, and the tokens that their devices held. */
  seen: join(FIXTURES, version, "seen.json"),
});
