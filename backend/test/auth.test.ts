import { eq } from "drizzle-orm";
import { describe, expect, test } from "vitest";

import { users } from "../src/database/schema/people";
import { createClient } from "./client";
import { eventually } from "./steps";
import { useBackend } from "./use-backend";

const backend = useBackend({ settings: { trialCode: undefined } });

const minutesOn = (minutes) => backend.setClock(new Date(backend.context.now().getTime() + minutes * 60_000));
const mailsTo = (email) => backend.mails.filter(({ to }) => to === email);
const verify = (email, code, more = {}) => backend.signedOut.send("POST", "/auth/verify", { email, code, ...more });
const refresh = (refreshToken) => backend.signedOut.send("POST", "/auth/refresh", { refreshToken });
const bearing = (token) => createClient(backend.url, async () => ({ authorization: `Bearer ${token}` }));
const newcomer = async () => (await backend.addCompany()).applicant;
const otherThan = (code) => String((Number(code) + 1) % 1_000_000).padStart(6, "0");

async function mailedCode(email) {
  const before = mailsTo(email).length;
  await backend.signedOut.post("/auth/start", { email });
  return (await eventually(() => mailsTo(email)[before])).text.match(/\d{6}/)[0];
}

describe("codes", () => {
  test("a mailed code signs in once, however the address and digits are typed", async () => {
    const { email, id } = await newcomer();
    const code = await mailedCode(email);
    const fullWidth = code.replace(/\d/g, (digit) => String.fromCharCode(0xff10 + Number(digit)));
    const { body } = await verify(` ${email.toUpperCase()} `, fullWidth);
    expect(await bearing(body.accessToken).get("/me")).toMatchObject({
      id,
      role: "applicant",
      company: { mailbox: "2階 総務部のポスト" },
    });
    expect((await verify(email, code)).status).toBe(401);
  });

  test("a wrong code is 401 with a message in the caller's language, and the trial's code is wrong here", async () => {
    const { email } = await newcomer();
    expect((await verify(email, "000000")).body).toEqual({
      code: "wrong_code",
      message: "That code is wrong or has expired.",
    });
    const japanese = await backend.signedOut.send(
      "POST",
      "/auth/verify",
      { email, code: "000000" },
      { "accept-language": "ja-JP" },
    );
    expect(japanese).toMatchObject({ status: 401, body: { message: expect.stringContaining("コード") } });
  });

  test("a code dies after five tries or ten minutes", async () => {
    const { email } = await newcomer();
    const guessedAt = await mailedCode(email);
    await Promise.all(Array.from({ length: 5 }, () => verify(email, otherThan(guessedAt))));
    expect((await verify(email, guessedAt)).status).toBe(401);

    const old = await mailedCode(email);
    minutesOn(11);
    expect((await verify(email, old)).status).toBe(401);
  });

  test("an unknown address and one past its hourly limit get the usual reply, and no mail", async () => {
    const [{ email }, later] = [await newcomer(), await newcomer()];
    const start = (address) => backend.signedOut.post("/auth/start", { email: address });
    const replies = await Promise.all([...Array(7).fill(email), "nobody@example.com"].map(start));
    expect(new Set(replies.map((reply) => JSON.stringify(reply))).size).toBe(1);
    await mailedCode(later.email);
    expect([mailsTo(email).length, mailsTo("nobody@example.com").length]).toEqual([5, 0]);
  });
});

describe("sessions", () => {
  test("an access token lasts fifteen minutes, and is no refresh token", async () => {
    const { accessToken, refreshToken } = (await refresh((await newcomer()).refreshToken)).body;
    expect((await refresh(accessToken)).status).toBe(401);
    expect(await bearing(refreshToken).refusal("GET", "/me")).toBe("401 unauthenticated");
    minutesOn(16);
    expect(await bearing(accessToken).refusal("GET", "/me")).toBe("401 unauthenticated");
    expect((await refresh(refreshToken)).status).toBe(200);
  });

  test("known fault 8: a refresh survives lost replies, and a replayed older token ends the session", async () => {
    const first = (await newcomer()).refreshToken;
    const replies = [...(await Promise.all([refresh(first), refresh(first)])), await refresh(first)];
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
    const third = (await refresh(replies[0].body.refreshToken)).body.refreshToken;
    expect((await refresh(first)).body.code).toBe("session_ended");
    expect((await refresh(third)).status).toBe(401);
  });

  test("a session ends after sixty idle days, or at sign-out", async () => {
    const [idle, leaving] = [await newcomer(), await newcomer()];
    await backend.signedOut.post("/auth/sign-out", { refreshToken: leaving.refreshToken });
    expect(await leaving.refusal("GET", "/me")).toBe("401 unauthenticated");
    minutesOn(61 * 24 * 60);
    expect((await refresh(idle.refreshToken)).status).toBe(401);
  });

  test("role and active are read on every request", async () => {
    const { approver } = await backend.addCompany();
    const set = (patch) => backend.context.db.update(users).set(patch).where(eq(users.id, approver.id));
    await set({ role: "applicant" });
    expect(await approver.refusal("GET", "/approvals")).toBe("403 forbidden");
    expect(await approver.refusal("PATCH", "/me", { role: "admin" })).toBe("400 invalid_request");
    await set({ active: false });
    expect(await approver.refusal("GET", "/me")).toBe("401 unauthenticated");
    expect((await refresh(approver.refreshToken)).status).toBe(401);
  });

  test("a browser's refresh token stays in an HttpOnly cookie", async () => {
    const { email } = await newcomer();
    const signedIn = await verify(email, await mailedCode(email), { cookie: true });
    const cookie = signedIn.headers.get("set-cookie");
    expect(cookie).toMatch(/Path=\/auth; HttpOnly; SameSite=Strict/);
    const refreshed = await backend.signedOut.send("POST", "/auth/refresh", undefined, {
      cookie: cookie.split(";")[0],
    });
    expect([signedIn, refreshed].map(({ body }) => Object.keys(body))).toEqual(
      Array(2).fill(["accessToken", "watchToken", "user"]),
    );
  });
});
