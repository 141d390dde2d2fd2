// The built command in production mode, as real processes on loopback: for tests, benchmarks and the fault run.
import { simpleParser } from "mailparser";
import { spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { createServer, type AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { SMTPServer } from "smtp-server";

import { packagePath } from "../../src/paths";
import { createClient } from "../client";
import { eventually } from "../steps";

export const THROUGH_PROXY = { "x-forwarded-proto": "https" };

export async function freePort() {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), "close");
  return port;
}

export async function startMailServer() {
  const mails: { to: string; subject: string; text: string }[] = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, session, done) {
      const { subject = "", text = "" } = await simpleParser(stream);
      mails.push({ to: session.envelope.rcptTo[0]?.address ?? "", subject, text });
      done();
    },
  });
  // A client that is killed resets its connection.
  server.on("error", () => {});
  const port = await freePort();
  await once(server.listen(port, "127.0.0.1"), "listening");
  return { mails, url: `smtp://127.0.0.1:${port}`, close: () => new Promise<void>((done) => server.close(done)) };
}

export type Variables = Record<string, string | undefined>;

export function runCommand(args: string[], env: Variables) {
  const child = spawn(process.execPath, [packagePath("dist/server/cli.js"), ...args], {
    env: { PATH: process.env.PATH, ...env },
  });
  const command = {
    output: "",
    child,
    ended: once(child, "close").then(([code]) => code as number | null),
    stop(signal: NodeJS.Signals = "SIGTERM") {
      child.kill(signal);
      return command.ended;
    },
  };
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding("utf8").on("data", (text: string) => (command.output += text));
  return command;
}

export async function createDeployment(databaseUrl: string, overrides: Variables = {}) {
  const folder = await mkdtemp(join(tmpdir(), "expense-"));
  const mailServer = await startMailServer();
  const env: Variables = {
    PUBLIC_URL: "https://expenses.example.com",
    SECRET_KEY: randomBytes(32).toString("hex"),
    DATABASE_URL: databaseUrl,
    SMTP_URL: mailServer.url,
    MAIL_FROM: "expenses@example.com",
    FILES_DIR: join(folder, "files"),
    TRUSTED_PROXIES: "127.0.0.1",
    HOST: "127.0.0.1",
    READERS: "1",
    ...overrides,
  };
  const started: ReturnType<typeof runCommand>[] = [];

  function start(args: string[], more: Variables = {}) {
    const command = runCommand(args, { ...env, ...more });
    started.push(command);
    return command;
  }

  /** Runs a command to its end, and throws unless it succeeded. */
  async function run(args: string[], more: Variables = {}) {
    const command = start(args, more);
    if ((await command.ended) !== 0) throw new Error(`${args[0]} failed: ${command.output}`);
    return command.output;
  }

  async function serve(args: string[] = [], more: Variables = {}) {
    const port = Number(more.PORT ?? (await freePort()));
    const command = start(["serve", ...args], { ...more, PORT: String(port) });
    await eventually(() => command.output.includes("Server listening") || command.child.exitCode !== null);
    if (command.child.exitCode !== null) throw new Error(`serve failed: ${command.output}`);
    return Object.assign(command, { port, url: `http://127.0.0.1:${port}` });
  }

  /** Signs in with a code that really came by SMTP. */
  async function signIn(url: string, email: string) {
    const signedOut = createClient(url, async () => THROUGH_PROXY);
    const seen = mailServer.mails.length;
    await signedOut.post("/auth/start", { email });
    const code = await eventually(
      () => mailServer.mails.slice(seen).flatMap(({ to, text }) => (to === email && /\d{6}/.exec(text)) || [])[0],
    );
    const { accessToken, refreshToken, user } = await signedOut.post("/auth/verify", { email, code });
    const headers = { ...THROUGH_PROXY, authorization: `Bearer ${accessToken}` };
    return {
      ...createClient(url, async () => headers),
      id: user.id as string,
      companyId: user.companyId as string,
      email,
      headers,
      refreshToken,
    };
  }

  return {
    env,
    folder,
    start,
    run,
    serve,
    signIn,
    /** Any first command does it. A store that is still new once the database names images is refused. */
    setUpStore: () => run(["operators", "list"]),
    async close() {
      await Promise.all(started.map((command) => command.stop("SIGKILL")));
      await mailServer.close();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
