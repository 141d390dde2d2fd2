import { expect, test } from "vitest";

import { readEnvironment } from "../../src/production/environment";
import { runCommand } from "./deployment";

const VALID = {
  PUBLIC_URL: "https://expenses.example.com/",
  SECRET_KEY: "k".repeat(32),
  DATABASE_URL: "postgres://app:hunter2@db.example.com/expenses?sslmode=verify-full",
  SMTP_URL: "smtp://mail.example.com",
  MAIL_FROM: "expenses@example.com",
  FILES_DIR: "files",
  TRUSTED_PROXIES: "127.0.0.1, 10.0.0.0/24",
};

const read = (changes) => readEnvironment({ ...VALID, ...changes }, { listens: true });

test("valid settings are read, and a blank one counts as unset", () => {
  expect(read({ PORT: "", S3_BUCKET: " " })).toMatchObject({ PUBLIC_URL: "https://expenses.example.com", PORT: 4000 });
  expect(read({ DATABASE_URL: "postgres://localhost/expenses" }).TRUSTED_PROXIES).toEqual(["127.0.0.1", "10.0.0.0/24"]);
});

test.each([
  [{ PUBLIC_URL: "http://expenses.example.com" }, "PUBLIC_URL: set it to an address such as https"],
  [{ PUBLIC_URL: "https://example.com/expenses" }, "PUBLIC_URL: give only"],
  [{ SECRET_KEY: "short" }, "SECRET_KEY: use at least 32"],
  [{ DATABASE_URL: "postgres://app:hunter2@db.example.com/expenses" }, "DATABASE_URL: add ?sslmode=verify-full"],
  [{ DATABASE_URL: "postgres://localhost/expenses?host=db.example.com" }, "DATABASE_URL: add ?sslmode=verify-full"],
  [{ DATABASE_URL: "./data/database" }, "DATABASE_URL: set it to an address"],
  [{ FILES_DIR: "", S3_BUCKET: "receipts", S3_ENDPOINT: "http://s3.example.com" }, "S3_ENDPOINT: use https"],
  [{ SMTP_URL: "smtp://app:hunter2%@mail.example.com" }, "SMTP_URL: write each %"],
  [{ S3_BUCKET: "receipts" }, "set exactly one"],
  [{ TRUSTED_PROXIES: "" }, "give a certificate and its key, or the addresses of the proxy"],
  [{ TRUSTED_PROXIES: "true" }, "TRUSTED_PROXIES: list addresses"],
  [{ PORT: "https" }, "PORT: set it to a whole number"],
])("%j is refused with its fix, and no secret is repeated", (changes, advice) => {
  expect(() => read(changes)).toThrow(advice);
  expect(() => read(changes)).not.toThrow("hunter2");
});

test("serve names every missing setting at once, without a stack", async () => {
  const command = runCommand(["serve"], {});
  expect(await command.ended).toBe(1);
  for (const name of Object.keys(VALID)) expect(command.output).toContain(name);
  expect(command.output).not.toContain("    at ");
});
