import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import pg from "pg";
import { brotliDecompressSync } from "node:zlib";
import { expect, onTestFinished, test } from "vitest";

import { openEmbeddedDatabase } from "../../src/database/embedded";
import { openPostgres } from "../../src/database/postgres";
import { openFolderStore } from "../../src/files/folder-store";
import { copyMissing } from "../../src/files/whole-files";
import { createLog } from "../../src/log";
import { verifyCompany } from "../../src/verify/verify-company";
import { startBackend } from "../backend";
import { exportedRows, runExport } from "../books-steps";
import { emptyPostgres, POSTGRES_URL } from "../database";
import { createMemoryStore } from "../memory-store";
import { afterReading, approve, proposalOf } from "../steps";
import { releases, storedBy } from "./stored";

const log = createLog("error");
const unpack = (file: string) => brotliDecompressSync(readFileSync(file));

/** Opening either database migrates it. */
async function openDatabase(stored: ReturnType<typeof storedBy>) {
  if (!POSTGRES_URL) return openEmbeddedDatabase({ loadDataDir: new Blob([unpack(stored.embedded)]) });
  const { url, drop } = await emptyPostgres();
  onTestFinished(drop);
  const client = new pg.Client(url);
  await client.connect();
  await client.query(unpack(stored.dump).toString()).finally(() => client.end());
  return openPostgres(url, log);
}

test.each(releases())("what version %s stored opens whole, and its work goes on", async (version) => {
  const stored = storedBy(version);
  const seen = JSON.parse(readFileSync(stored.seen, "utf8"));
  const files = createMemoryStore();
  await copyMissing(openFolderStore(stored.files, log), files);
  let startReading;
  const reading = new Promise((resolve) => (startReading = resolve));
  const backend = await startBackend({
    connection: await openDatabase(stored),
    files,
    now: () => new Date(seen.at),
    read: () => reading,
  });
  onTestFinished(backend.close);

  for (const { email, path, body } of seen.replies) {
    const reply = await (await backend.signIn(email)).send("GET", path);
    if (reply.body) expect(reply.body, path).toMatchObject(body);
    else expect(createHash("sha256").update(reply.bytes).digest("hex"), path).toBe(body);
  }

  const refresh = (refreshToken) => backend.signedOut.send("POST", "/auth/refresh", { refreshToken });
  expect((await refresh(seen.tokens.live)).body.user.email).toBe(seen.emails.person);
  expect((await refresh(seen.tokens.erased)).body.code).toBe("account_erased");

  const [applicant, approver, admin] = await Promise.all(
    ["applicant", "approver", "admin"].map((role) => backend.signIn(seen.emails[role])),
  );
  startReading(proposalOf({ amountYen: 1280 }));
  expect((await afterReading(applicant, seen.unread)).proposal.amountYen).toBe(1280);
  await approve(approver, seen.submitted);
  expect(await exportedRows({ admin }, await runExport({ admin }))).toHaveLength(2);
  expect((await verifyCompany(backend.context, seen.companyId)).findings).toEqual([]);
});
