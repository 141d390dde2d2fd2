import { getTableColumns, getTableName } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import { readFile, writeFile } from "node:fs/promises";
import { format, resolveConfig } from "prettier";
import { expect, test } from "vitest";

import { DEVICE_POLICIES } from "@expense/domain/deletion/device";
import { FILE_POLICIES, OTHER_POLICIES, SCHEMA_POLICIES, TABLE_POLICIES } from "../../src/deletion/policy";
import { columnsTreated, TREATMENTS } from "../../src/deletion/policy/declare";
import { packagePath } from "../../src/paths";
import { useBackend } from "../use-backend";
import { listColumns } from "./dump";

const backend = useBackend();

test("every column in the database has exactly one treatment in backend/src/deletion/policy", async () => {
  const columns = await listColumns(backend.context.db);
  const declared = TABLE_POLICIES.flatMap((policy) =>
    TREATMENTS.flatMap((treatment) => columnsTreated(policy, treatment)).map(
      (column) => `${getTableName(policy.table)}.${toSnakeCase(column)}`,
    ),
  );
  const own = columns.filter(({ schema }) => schema === "public").map(({ table, column }) => `${table}.${column}`);
  expect(declared.sort()).toEqual(own.sort());
  expect(new Set(columns.map(({ schema }) => schema))).toEqual(new Set(["public", ...Object.keys(SCHEMA_POLICIES)]));
});

test("a table that holds anything personal says whose its rows are, and no secret is downloaded", () => {
  for (const policy of TABLE_POLICIES) {
    const name = getTableName(policy.table);
    if (policy.rows !== "stay" || policy.blank || policy.evidence) expect(policy.of, name).toBeDefined();
    if (policy.rows === "erase") expect([policy.evidence, policy.impersonal], name).toEqual([undefined, undefined]);
    const secrets = Object.keys(getTableColumns(policy.table)).filter((column) => /^sealed|^salt$/.test(column));
    if (policy.download) expect(policy.download.without ?? [], name).toEqual(expect.arrayContaining(secrets));
  }
});

const ROWS = { erase: "Deleted", judge: "Deleted unless evidence", stay: "Stay" };
const TREATMENT_NAMES = { erase: "Erased", evidence: "Evidence", impersonal: "Not personal" };
const code = (name) => `\`${toSnakeCase(name)}\``;
const table = (headings, rows) =>
  [headings, headings.map(() => "---"), ...rows].map((cells) => `| ${cells.join(" | ")} |`).join("\n");
const places = (policies, name = (text) => text) =>
  Object.entries(policies).map(([place, { treatment, note }]) => [name(place), TREATMENT_NAMES[treatment], note]);

const policyTables = () =>
  [
    table(
      ["Table", "Rows", "Erased columns", "Evidence columns", "Note"],
      TABLE_POLICIES.map((policy) => [
        code(getTableName(policy.table)),
        ROWS[policy.rows],
        policy.rows === "erase" ? "All" : columnsTreated(policy, "erase").map(code).join(", "),
        columnsTreated(policy, "evidence").map(code).join(", "),
        policy.note,
      ]),
    ),
    table(
      ["Place", "Treatment", "Note"],
      [
        ...places(FILE_POLICIES, (folder) => `Files in \`${folder}\``),
        ...places(SCHEMA_POLICIES, (schema) => `Schema \`${schema}\``),
        ...places(OTHER_POLICIES),
        ...places(DEVICE_POLICIES, (key) => `On the device: \`${key}\``),
      ],
    ),
  ].join("\n\n");

test("docs/deletion.md shows the policy (UPDATE_DOCS=1 rewrites its tables)", async () => {
  const path = packagePath("docs/deletion.md");
  const page = await readFile(path, "utf8");
  const wanted = await format(
    page.replace(/(?<=<!-- policy -->)[^]*(?=<!-- \/policy -->)/, `\n\n${policyTables()}\n\n`),
    {
      ...(await resolveConfig(path)),
      filepath: path,
    },
  );
  expect(wanted).toContain("`audit_values`");
  if (process.env.UPDATE_DOCS) await writeFile(path, wanted);
  else expect(page).toBe(wanted);
});
