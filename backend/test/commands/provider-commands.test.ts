import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, expect, test } from "vitest";

import { openTrial } from "../../src/trial/server";
import { createClient } from "../client";
import { runCommand } from "../production/deployment";

const folder = await mkdtemp(join(tmpdir(), "provider-"));
afterAll(() => rm(folder, { recursive: true }));

/** What the command printed: its JSON, or its complaint. */
async function run(...args: string[]) {
  const command = runCommand(args, { DATA_DIR: folder });
  return (await command.ended) === 0 ? JSON.parse(command.output) : command.output.trim();
}

const createCompany = (email) =>
  run("create-company", "--name", "あおば工業", "--admin-email", email, "--admin-name", "森 大輔");

test("the provider creates a company, and adds, deactivates and erases operators", { timeout: 180_000 }, async () => {
  expect(await createCompany("mori")).toBe("--admin-email: Enter an e-mail address.");
  const company = await createCompany("Mori@example.net");
  await run("operators", "add", "ueda@example.net", "--name", "上田 光");
  await run("operators", "deactivate", "operator@example.com");
  expect(await run("operators", "list")).toMatchObject([
    { email: "operator@example.com", active: false },
    { email: "ueda@example.net", displayName: "上田 光", active: true },
  ]);
  expect(await run("operators", "erase", "operator@example.com")).toMatchObject({ erasedAt: expect.any(String) });

  const server = await openTrial(folder);
  try {
    const url = await server.app.listen({ port: 0, host: "127.0.0.1" });
    const signIn = async (email) =>
      (await createClient(url).send("POST", "/auth/verify", { email, code: "000000" })).body;
    const { user, accessToken } = await signIn("mori@example.net");
    expect(user).toMatchObject({ role: "admin", companyId: company.id, company: { name: "あおば工業" } });
    const admin = createClient(url, async () => ({ authorization: `Bearer ${accessToken}` }));
    expect((await admin.get("/categories")).items.map(({ name }) => name)).toContain("旅費交通費");
    expect((await signIn("ueda@example.net")).user.role).toBe("operator");
    expect((await signIn("operator@example.com")).code).toBe("wrong_code");
  } finally {
    await server.close();
  }
});
