// Stores a company's books as this version does: `npm run release-fixture`, once for each release.
import { PGlite } from "@electric-sql/pglite";
import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import { dirname } from "node:path";
import { brotliCompressSync, constants } from "node:zlib";

import { createFolderStore } from "../../src/files/folder-store";
import { createLog } from "../../src/log";
import { packagePath } from "../../src/paths";
import { storeChainHeads } from "../../src/verify/chain-heads";
import { startBackend } from "../backend";
import { fileForm } from "../client";
import { freshPostgres } from "../database";
import { plantMarkers } from "../privacy/markers";
import { ask, erase, hold } from "../privacy/steps";
import { announce, approvedClaim, confirmedReceipt, eventually, photo, submittedClaim } from "../steps";
import { storedBy } from "./stored";

const { version } = JSON.parse(await readFile(packagePath("package.json"), "utf8"));
const stored = storedBy(version);
await mkdir(dirname(dirname(stored.seen)), { recursive: true });
// Fails if it is there: what a release stored is never written again.
await mkdir(dirname(stored.seen));

const log = createLog("error");
const connection = await freshPostgres(log);
const backend = await startBackend({ connection, files: await createFolderStore(stored.files, log) });
const company = await backend.addCompany();
const { applicant, approver, colleague, admin } = company;

const { person, receipts, claims, job } = await plantMarkers(backend, company);
const submitted = await submittedClaim(company);
await approvedClaim(company, undefined, { owner: colleague });
await hold(company, await confirmedReceipt(company), applicant);
await ask(applicant);
await erase(company, colleague);
await eventually(async () => (await connection.executeSql("select from outbox")).rows.length === 0);
await storeChainHeads(backend.context);

// Its job stays in the queue, for the next version to run.
await backend.context.jobs.stop();
const unread = await announce(applicant);
await applicant.put(`/receipts/${unread}/image`, fileForm("image", await photo()));

const LOOKS = [
  [
    person,
    [
      "/me",
      "/me/passkeys",
      "/me/bank-details",
      "/home",
      "/receipts",
      "/claims",
      "/unclaimed",
      "/card-sources",
      "/card-lines",
    ],
  ],
  [person, ["/notifications", `/receipts/${receipts[1].id}/history`, ...claims.map(({ id }) => `/claims/${id}`)]],
  [person, receipts.map(({ id }) => `/receipts/${id}/image`)],
  [approver, ["/approvals"]],
  [admin, ["/company", "/company/route", "/users", "/categories", "/evidence", "/originals?view=stored"]],
  [admin, ["/exports", `/exports/${job.id}/file`, "/reimbursements", "/payments", "/legal-holds"]],
  [admin, ["/deletion-requests", "/deletion-requests?show=closed"]],
];
const replies = [];
for (const [who, paths] of LOOKS) {
  for (const path of paths) {
    const { status, body, bytes } = await who.send("GET", path);
    if (status !== 200) throw new Error(`${path} gave ${status}`);
    replies.push({ email: who.email, path, body: body ?? createHash("sha256").update(bytes).digest("hex") });
  }
}

const seen = {
  at: backend.context.now(),
  companyId: company.id,
  emails: { applicant: applicant.email, approver: approver.email, admin: admin.email, person: person.email },
  tokens: { live: person.refreshToken, erased: colleague.refreshToken },
  submitted: { id: submitted.id, version: submitted.version },
  unread,
  replies,
};
const dump = execFileSync("pg_dump", ["--inserts", "--no-owner", "--no-privileges", connection.url], {
  encoding: "utf8",
})
  // Commands for psql, which a driver cannot run.
  .replace(/^\\(un)?restrict .*$/gm, "");
const embedded = await PGlite.create();
await embedded.exec(`${dump}; checkpoint`);
const compress = (bytes) => brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_LGWIN]: 24 } });
await writeFile(stored.embedded, compress(await (await embedded.dumpDataDir("none")).arrayBuffer()));
await writeFile(stored.dump, compress(dump));
await writeFile(stored.seen, JSON.stringify(seen));
await embedded.close();
await backend.close();
