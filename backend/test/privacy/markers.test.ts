import { getTableName } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import { unzipSync } from "fflate";
import { expect, test } from "vitest";

import { FILE_POLICIES, TABLE_POLICIES } from "../../src/deletion/policy";
import { storeChainHeads } from "../../src/verify/chain-heads";
import { verifyCompany } from "../../src/verify/verify-company";
import { eventually } from "../steps";
import { useBackend } from "../use-backend";
import { dumpDatabase } from "./dump";
import { MARKER, plantMarkers } from "./markers";
import { erase, nightOf } from "./steps";

const backend = useBackend();

const SEALED = /^eyJ[\w-]+\.\.[\w.-]+$/;
const markersIn = (text: string) => text.toLowerCase().match(MARKER) ?? [];
const folderOf = (key: string) => key.replace(/\/.*/, "/");

/** Where each marker is. What is encrypted is opened, since the server could open it too. */
async function findMarkers() {
  const found: { place: string; marker: string }[] = [];
  const look = (place: string, text: string) => found.push(...markersIn(text).map((marker) => ({ place, marker })));
  for (const [table, rows] of Object.entries(await dumpDatabase(backend.context.db))) {
    for (const [column, value] of rows.flatMap((row) => Object.entries(row))) {
      const plain = typeof value === "string" && SEALED.test(value) ? await backend.context.vault.unseal(value) : value;
      look(`${table}.${column}`, JSON.stringify(plain));
    }
  }
  for (const [key, bytes] of backend.files.stored) look(folderOf(key), `${key} ${bytes.toString("latin1")}`);
  look("logs", backend.logLines.join(""));
  return found;
}

const EVIDENCE_PLACES = [
  ...TABLE_POLICIES.flatMap(({ table, evidence = [] }) =>
    evidence.map((column) => `${getTableName(table)}.${toSnakeCase(column)}`),
  ),
  ...Object.keys(FILE_POLICIES).filter((folder) => FILE_POLICIES[folder].treatment === "evidence"),
];

/** Calls every GET route, with each of these ids where it takes one. */
async function everyReply(caller, ids: string[]) {
  const { paths } = await backend.signedOut.get("/openapi.json");
  const replies: { path: string; marker: string }[] = [];
  for (const path of Object.keys(paths).filter((one) => paths[one].get)) {
    for (const url of new Set(ids.map((id) => path.replace(/\{\w+\}/g, id)))) {
      const { bytes, status, headers } = await caller.send("GET", url);
      expect(status, url).toBeLessThan(500);
      const zipped = headers.get("content-type") === "application/zip" ? Object.values(unzipSync(bytes)) : [];
      replies.push(
        ...markersIn(Buffer.concat([bytes, ...zipped]).toString("latin1")).map((marker) => ({ path, marker })),
      );
    }
  }
  return replies;
}

test("after an erasure no marker is left anywhere but in declared evidence, and none once that expires", async () => {
  const company = await backend.addCompany();
  const { person, planted, job, receipts, claims } = await plantMarkers(backend, company);
  const before = await findMarkers();
  expect([...new Set(before.map(({ marker }) => marker))]).toEqual(expect.arrayContaining(planted));
  const itemIds = (await Promise.all(claims.map(({ id }) => person.get(`/claims/${id}`)))).map(
    ({ items }) => items[0].id,
  );

  // The name is in no image, so only a look inside the zip's compressed files finds it.
  expect(await everyReply(person, [person.id])).toContainEqual({ path: "/me/data", marker: "zqgonename" });

  const request = await erase(company, person);
  await eventually(() =>
    backend.mails.some(({ to, subject }) => to === person.email && subject.includes("削除しました")),
  );
  await eventually(async () => (await dumpDatabase(backend.context.db)).outbox.length === 0);
  await storeChainHeads(backend.context);

  const after = await findMarkers();
  // The export was issued with the person's name in it.
  const isDeclared = ({ place, marker }) =>
    marker.startsWith("zqkept") ? EVIDENCE_PLACES.includes(place) : place === "exports/" && marker === "zqgonename";
  expect(after.filter((one) => !isDeclared(one))).toEqual([]);
  expect(after.map(({ marker }) => marker)).toEqual(
    expect.arrayContaining(planted.filter((one) => one.startsWith("zqkept"))),
  );
  expect(Object.keys(FILE_POLICIES)).toEqual(expect.arrayContaining([...backend.files.stored.keys()].map(folderOf)));
  expect((await verifyCompany(backend.context, company.id)).findings).toEqual([]);

  const ids = [person.id, request.id, job.id, ...itemIds, ...[...receipts, ...claims].map(({ id }) => id)];
  const newcomer = await backend.addUser("approver", company.id, { displayName: "新人" });
  const other = await backend.addCompany();
  for (const caller of [company.colleague, company.approver, newcomer, other.admin, person, backend.signedOut]) {
    expect(await everyReply(caller, ids)).toEqual([]);
  }
  const toOperator = await everyReply(company.operator, ids);
  expect(new Set(toOperator.map(({ marker }) => marker))).toEqual(new Set(["zqkeptpostedphoto"]));
  const toAdmin = await everyReply(company.admin, ids);
  expect(toAdmin.filter(({ marker }) => marker.startsWith("zqgone"))).toEqual([
    { path: "/exports/{id}/file", marker: "zqgonename" },
  ]);

  await nightOf(
    backend,
    request,
    request.outcome.kept
      .map(({ lastUntil }) => lastUntil)
      .sort()
      .at(-1),
    1,
  );
  expect(await findMarkers()).toEqual([]);
  expect(await company.admin.refusal("GET", `/exports/${job.id}/file`)).toBe("410 export_expired");
  expect((await verifyCompany(backend.context, company.id)).findings).toEqual([]);
}, 120_000);
