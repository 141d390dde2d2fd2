import { expect, test } from "vitest";

import { cardProviderOf } from "./card-provider";
import { readEnvironment } from "./environment";

const SERVER = {
  PUBLIC_URL: "https://expenses.example.com",
  SECRET_KEY: "k".repeat(32),
  DATABASE_URL: "postgres://localhost/expenses",
  SMTP_URL: "smtp://localhost",
  MAIL_FROM: "expenses@example.com",
  FILES_DIR: "files",
};
const PROVIDER = {
  CARD_PROVIDER_URL: "https://cards.example.com",
  CARD_PROVIDER_NAME: "Example",
  CARD_PROVIDER_CLIENT_ID: "id",
  CARD_PROVIDER_CLIENT_SECRET: "secret",
  CARD_PROVIDER_ISSUERS: "amex, suica",
};

const providerWith = (variables) => cardProviderOf(readEnvironment({ ...SERVER, ...variables }, { listens: false }));

test("a server has a card-data provider only when one is configured", () => {
  expect(providerWith({})).toBeUndefined();
  expect(providerWith(PROVIDER)).toEqual({
    url: "https://cards.example.com",
    name: "Example",
    clientId: "id",
    clientSecret: "secret",
    issuers: ["amex", "suica"],
  });
});

test.each([
  ["CARD_PROVIDER_URL", "http://cards.example.com"],
  ["CARD_PROVIDER_CLIENT_SECRET", ""],
  ["CARD_PROVIDER_ISSUERS", "amex,nobody"],
])("%s=%s is refused by name", (name, value) => {
  expect(() => providerWith({ ...PROVIDER, [name]: value })).toThrow(name);
});
