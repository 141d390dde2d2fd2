import { createReceiptWorkers } from "@expense/reader/workers/pool";
import { randomUUID } from "node:crypto";

import { openSession } from "../src/auth/sessions";
import { createCompany } from "../src/companies/create";
import { updateCompany } from "../src/companies/repository";
import { createLog } from "../src/log";
import { createServer, type ServerParts } from "../src/server";
import { createTrialAccounts } from "../src/trial/accounts";
import { addStandInProvider } from "../src/trial/card-provider/provider";
import { findUserByEmail, insertUser } from "../src/users/repository";
import { createClient } from "./client";
import { freshDatabase } from "./database";
import { createMemoryStore } from "./memory-store";

const ERROR_LEVEL = 50;
const RENEW_SESSION_MS = 4 * 60_000;

type Options = Partial<Omit<ServerParts, "settings">> & {
  settings?: Partial<ServerParts["settings"]>;
  /** `"real"` runs the reader. By default every reading fails, which leaves the receipt to the operator. */
  read?: "real" | ServerParts["workers"]["read"];
};

/** The real backend on a free loopback port, with the trial's accounts, files in memory and a clock that can be set. */
export async function startBackend({ settings, read, ...parts }: Options = {}) {
  const logLines: string[] = [];
  const log = createLog("info", {
    write(line) {
      logLines.push(line);
      if (JSON.parse(line).level >= ERROR_LEVEL) process.stderr.write(line);
    },
  });
  let clockOffset = 0;
  const now = () => new Date(Date.now() + clockOffset);
  const files = createMemoryStore();
  const mails: { to: string; subject: string; text: string }[] = [];
  const workers = createReceiptWorkers({ readers: 1 });
  const reader = { read: read === "real" ? workers.read : (read ?? (() => Promise.reject(new Error("No reader")))) };

  const server = await createServer({
    settings: {
      secret: "a secret for tests",
      publicUrl: "http://localhost",
      trialCode: "000000",
      readers: 1,
      requestsPerMinute: 1_000_000,
      ...settings,
    },
    connection: parts.connection ?? (await freshDatabase(log)),
    files,
    mailer: { send: async (mail) => void mails.push(mail) },
    workers: { ...workers, read: (bytes) => reader.read(bytes) },
    now,
    log,
    ...parts,
  });
  const { context } = server;
  await createTrialAccounts(context.db, now());
  const cardProvider = await addStandInProvider(server);
  await server.runJobs();
  await server.app.listen({ port: 0, host: "127.0.0.1" });
  const url = `http://localhost:${server.app.addresses()[0].port}`;
  context.settings.publicUrl = settings?.publicUrl ?? url;

  /** A client signed in as this person. It signs in again when the clock has moved on. */
  async function signIn(email: string) {
    const user = await findUserByEmail(context.db, email);
    const open = async () => ({ at: now().getTime(), ...(await openSession(context, user.id)) });
    let session = await open();
    const client = createClient(url, async () => {
      if (Math.abs(now().getTime() - session.at) > RENEW_SESSION_MS) session = await open();
      return { authorization: `Bearer ${session.accessToken}` };
    });
    return { ...client, id: user.id, companyId: user.companyId, email, refreshToken: session.refreshToken };
  }

  async function addUser(role, companyId: string | null, details = {}) {
    const email = `${role}-${randomUUID().slice(0, 8)}@example.net`;
    const user = await insertUser(context.db, {
      role,
      companyId,
      email,
      displayName: role,
      createdAt: now().toISOString(),
      ...details,
    });
    return signIn(user.email);
  }

  /** A company of its own for one test, with a one-step route and a signed-in client for each person. */
  async function addCompany() {
    const email = `admin-${randomUUID().slice(0, 8)}@example.net`;
    const details = { name: "つきかげ物産", mailbox: "2階 総務部のポスト", createdAt: now().toISOString() };
    const { id } = (await createCompany(context.db, details, { email, displayName: "伊藤 真紀" })).company;
    const people = {
      admin: await signIn(email),
      applicant: await addUser("applicant", id, { displayName: "佐藤 花子" }),
      colleague: await addUser("applicant", id, { displayName: "田中 健" }),
      approver: await addUser("approver", id, { displayName: "鈴木 一郎" }),
      approver2: await addUser("approver", id, { displayName: "高橋 恵" }),
      operator: await addUser("operator", null),
    };
    await updateCompany(context.db, { companyId: id }, { defaultApproverId: people.approver.id });
    return { id, ...people, categories: (await people.admin.get("/categories")).items };
  }

  return {
    url,
    context,
    files,
    mails,
    logLines,
    reader,
    realReader: workers.read,
    cardProvider,
    signedOut: createClient(url),
    signIn,
    addUser,
    addCompany,
    /** The clock runs on from there. With no instant it is the real time again. */
    setClock(instant?: string | Date) {
      clockOffset = instant ? new Date(instant).getTime() - Date.now() : 0;
    },
    async close() {
      server.app.server.closeAllConnections();
      await server.close();
    },
  };
}
export type Backend = Awaited<ReturnType<typeof startBackend>>;
export type Company = Awaited<ReturnType<Backend["addCompany"]>>;
export type Person = Company["applicant"];
