import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { mkdir, readdir, rm } from "node:fs/promises";
import { Agent, request } from "node:http";
import { get } from "node:https";
import { join } from "node:path";
import { setTimeout } from "node:timers/promises";
import { describe, expect, onTestFinished, test } from "vitest";

import { openPostgres } from "../../src/database/postgres";
import { openFolderStore } from "../../src/files/folder-store";
import { createLog } from "../../src/log";
import { createTrialAccounts } from "../../src/trial/accounts";
import { storeChainHeads } from "../../src/verify/chain-heads";
import { runExport } from "../books-steps";
import { createClient, fileForm } from "../client";
import { emptyPostgres, freshPostgres, POSTGRES_URL } from "../database";
import { erase } from "../privacy/steps";
import { announce, approvedClaim, capture, eventually, photo } from "../steps";
import { createDeployment, THROUGH_PROXY } from "./deployment";

const log = createLog("warn");

async function deploy(settings?) {
  const database = await freshPostgres(log);
  await createTrialAccounts(database.db, new Date());
  const deployment = await createDeployment(database.url, settings);
  onTestFinished(() => deployment.close().then(database.close));
  return { ...deployment, db: database.db };
}

async function companyOn(deployment, { url }) {
  const people = {};
  for (const role of ["applicant", "approver", "admin", "operator"])
    people[role] = await deployment.signIn(url, `${role}@example.com`);
  return { ...people, categories: (await people.admin.get("/categories")).items };
}

describe.runIf(POSTGRES_URL)("production mode", () => {
  test("a server and a worker take a receipt to an approved claim, log nothing personal, and stop cleanly", async () => {
    const deployment = await deploy();
    const [server, worker] = [await deployment.serve(["--no-jobs"]), deployment.start(["work"])];
    const company = await companyOn(deployment, server);
    const { status, items } = await approvedClaim(company);
    expect(status).toBe("approved");

    const plain = createClient(server.url);
    expect(await plain.get("/health")).toEqual({ status: "ok", trial: false });
    expect(await plain.refusal("POST", "/auth/start", { email: company.admin.email })).toBe("403 tls_required");
    const trialCode = await plain.send(
      "POST",
      "/auth/verify",
      { email: company.admin.email, code: "000000" },
      THROUGH_PROXY,
    );
    expect(trialCode.status).toBe(401);

    await rm(deployment.env.FILES_DIR, { recursive: true });
    const upload = `/receipts/${await announce(company.applicant)}/image`;
    expect(await company.applicant.refusal("PUT", upload, fileForm("image", await photo()))).toBe(
      "503 storage_unavailable",
    );
    expect(await company.admin.refusal("GET", `/receipts/${items[0].receiptId}/image`)).toBe("503 storage_unavailable");
    await mkdir(deployment.env.FILES_DIR);
    for (const command of [["work"], ["backup", join(deployment.folder, "backup")]])
      await expect(deployment.run(command)).rejects.toThrow("the stored receipts were not found there");

    const headers = { ...company.applicant.headers, "content-type": "application/json", expect: "100-continue" };
    const inFlight = request(`${server.url}/me`, { method: "PATCH", headers, agent: new Agent({ keepAlive: true }) });
    await once(inFlight, "continue");
    const stopped = Promise.all([server.stop(), worker.stop()]);
    await eventually(() => plain.get("/health").then(() => false, Boolean));
    const [answer] = await once(inFlight.end(JSON.stringify({ displayName: "山田" })), "response");
    expect(answer.resume().statusCode).toBe(200);
    expect(await stopped).toEqual([0, 0]);
    expect(server.output).not.toContain("cut off");
    const logged = (server.output + worker.output)
      .trim()
      .split("\n")
      .map((line) => JSON.parse(line));
    expect(JSON.stringify(logged)).not.toMatch(/@example|こもれび|佐藤|Bearer/);
  });

  test("a database that is not in UTF-8 is refused", async () => {
    const { url, drop } = await emptyPostgres("template template0 encoding 'SQL_ASCII' locale 'C'");
    onTestFinished(drop);
    await expect(openPostgres(url, log)).rejects.toThrow("encoding UTF8");
  });

  test("with its own certificate it speaks TLS, with HSTS", async () => {
    const deployment = await deploy();
    const [cert, key] = ["cert.pem", "key.pem"].map((name) => join(deployment.folder, name));
    const subject = ["-subj", "/CN=test", "-addext", "subjectAltName=IP:127.0.0.1"];
    execFileSync(
      "openssl",
      ["req", "-x509", "-newkey", "rsa:2048", "-nodes", "-keyout", key, "-out", cert, ...subject],
      { stdio: "ignore" },
    );
    const { port, url } = await deployment.serve([], { TRUSTED_PROXIES: "", TLS_CERT_FILE: cert, TLS_KEY_FILE: key });
    const reply = await new Promise((resolve, reject) =>
      get({ host: "127.0.0.1", port, path: "/me", ca: readFileSync(cert), agent: false }, resolve).on("error", reject),
    );
    expect(reply.resume()).toMatchObject({
      statusCode: 401,
      headers: { "strict-transport-security": expect.stringContaining("max-age=31536000") },
    });
    await expect(fetch(`${url}/health`)).rejects.toThrow();
  });

  test("the sign-in limit holds across processes, for one address only", async () => {
    const deployment = await deploy({ REQUESTS_PER_MINUTE: "200" });
    const clients = (await Promise.all([deployment.serve(), deployment.serve()])).map(({ url }) =>
      createClient(url, async () => THROUGH_PROXY),
    );
    const start = (client, from) =>
      client.send("POST", "/auth/start", { email: "nobody@example.com" }, { "x-forwarded-for": from });
    let attempt = 0;
    // Limits are counted by the minute, so an attempt that spans two minutes is made again from another address.
    const refused = await eventually(async () => {
      const from = `203.0.113.${++attempt}`;
      for (let count = 0; count < 15; count++) await start(clients[0], from);
      for (let count = 0; count < 15; count++) {
        const reply = await start(clients[1], from);
        if (reply.status !== 200) return reply;
        await setTimeout(300);
      }
      expect(attempt).toBeLessThan(3);
    });
    expect([refused.body.code, Number(refused.headers.get("retry-after")) > 0]).toEqual(["too_many_requests", true]);
    expect((await start(clients[1], "198.51.100.1")).status).toBe(200);
  });

  test("a restore passes Verify, and erases again whoever was erased since the backup", async () => {
    const deployment = await deploy();
    const server = await deployment.serve();
    const company = await companyOn(deployment, server);
    const booked = (await approvedClaim(company)).items[0].receiptId;
    const unbooked = (await capture(company.applicant)).id;
    const backup = join(deployment.folder, "backup");
    await deployment.run(["backup", backup]);
    const lostExport = await runExport(company);
    await erase(company);
    await company.admin.patch(`/users/${company.approver.id}`, { role: "admin" });
    await erase({ ...company, admin: company.approver }, company.admin);
    await storeChainHeads({
      db: deployment.db,
      files: openFolderStore(deployment.env.FILES_DIR, log),
      now: () => new Date(),
    });
    await server.stop();

    await expect(deployment.run(["restore", backup])).rejects.toThrow("must name a new, empty database");
    const target = await emptyPostgres();
    const there = { DATABASE_URL: target.url };
    await expect(deployment.run(["restore", backup], { ...there, SECRET_KEY: "x".repeat(32) })).rejects.toThrow(
      "another key",
    );
    const report = await deployment.run(["restore", backup], there);
    expect(report).toMatch(/had reached audit entry[^]+has no admin[^]+: intact/);
    const { companyId, email } = company.approver;
    expect(report.match(/(exports|receipts)\/\S+/g)).toEqual([`exports/${companyId}/${lostExport.id}/`]);
    const appoint = ["appoint-admin", email, "--name", "鈴木 一郎", "--company", companyId];
    await deployment.run(appoint, there);
    await expect(deployment.run(appoint, there)).rejects.toThrow("This company has an admin");

    const restored = await deployment.serve([], there);
    onTestFinished(() => restored.stop().then(target.drop));
    const admin = await deployment.signIn(restored.url, email);
    const refresh = ({ refreshToken }) => admin.refusal("POST", "/auth/refresh", { refreshToken });
    expect([await refresh(company.applicant), await refresh(company.approver)]).toEqual([
      "410 account_erased",
      "401 session_ended",
    ]);
    expect([
      (await admin.send("GET", `/receipts/${booked}/image`)).status,
      (await admin.send("GET", `/receipts/${unbooked}`)).status,
    ]).toEqual([200, 404]);
    const stored = await readdir(deployment.env.FILES_DIR, { recursive: true, withFileTypes: true });
    expect(stored.filter((entry) => entry.isFile() && entry.parentPath.includes(unbooked))).toEqual([]);
  });
});
