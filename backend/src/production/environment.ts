import { availableParallelism } from "node:os";
import { z } from "zod";

import { CommandError } from "../commands/command-error";
import { isLoopback } from "../loopback";
import { cardProviderVariables, missingProviderVariables } from "./card-provider";

const MIN_SECRET_LENGTH = 32;

/** Holds when the address is malformed too, since that has its own message. */
const whenUrl = (holds: (url: URL) => boolean) => (text: string) => !URL.canParse(text) || holds(new URL(text));

function hasReadableLogin({ username, password }: URL) {
  try {
    decodeURIComponent(`${username}:${password}`);
    return true;
  } catch {
    return false;
  }
}

const urlOf = (protocol: RegExp, example: string) =>
  z
    .url({ protocol, error: `set it to an address such as ${example}` })
    .refine(whenUrl(hasReadableLogin), "write each % of the user name and password as %25");

const wholeNumber = (min: number, max: number, fallback: number) => {
  const error = `set it to a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error).default(fallback);
};

const environmentSchema = z.object({
  PUBLIC_URL: urlOf(/^https$/, "https://expenses.example.com (it must be https)")
    .refine(
      whenUrl((url) => url.href === `${url.origin}/`),
      "give only the scheme, host and port: the server cannot live below a path",
    )
    .transform((url) => new URL(url).origin),
  SECRET_KEY: z
    .string("set it to the output of `openssl rand -hex 32`, and keep a copy")
    .min(
      MIN_SECRET_LENGTH,
      `use at least ${MIN_SECRET_LENGTH} random characters, such as the output of \`openssl rand -hex 32\``,
    ),
  DATABASE_URL: urlOf(/^postgres(ql)?$/, "postgres://user:password@host/database?sslmode=verify-full").refine(
    whenUrl(
      ({ hostname, searchParams }) =>
        isLoopback(searchParams.get("host") ?? hostname) || searchParams.get("sslmode") === "verify-full",
    ),
    "add ?sslmode=verify-full (and &sslrootcert=FILE for a private authority): only a database on this machine may be reached without TLS",
  ),
  SMTP_URL: urlOf(/^smtps?$/, "smtp://user:password@mail.example.com:587"),
  MAIL_FROM: z
    .string("set it to the sender's address, such as expenses@example.com")
    .includes("@", "it must hold an e-mail address"),
  FILES_DIR: z.string().optional(),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: urlOf(/^https?$/, "https://s3.example.com")
    .refine(
      whenUrl(({ protocol, hostname }) => protocol === "https:" || isLoopback(hostname)),
      "use https: only a store on this machine may be reached without TLS",
    )
    .optional(),
  S3_REGION: z.string().default("ap-northeast-1"),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(",").map((address) => address.trim()))
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          "list addresses or ranges, such as 127.0.0.1,10.0.0.0/24",
        ),
      ),
    )
    .optional(),
  IOS_APP_ID: z
    .string()
    .regex(
      /^[A-Z\d]{10}\.[\w.-]+$/,
      "give the team id, a dot and the bundle id, such as ABCDE12345.com.example.expenses",
    )
    .optional(),
  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_CERT_FINGERPRINTS: z
    .string()
    .transform((list) => list.split(",").map((fingerprint) => fingerprint.trim().toUpperCase()))
    .pipe(
      z.array(z.string().regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, "list SHA-256 fingerprints as keytool prints them")),
    )
    .optional(),
  ...cardProviderVariables.partial().shape,
  HOST: z.string().default("0.0.0.0"),
  PORT: wholeNumber(1, 65_535, 4000),
  READERS: wholeNumber(1, 64, Math.max(1, Math.min(8, availableParallelism() - 1))),
  REQUESTS_PER_MINUTE: wholeNumber(10, 100_000_000, 60_000),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error"], "set it to debug, info, warn or error").default("info"),
});
export type Environment = z.output<typeof environmentSchema>;

/** Names every setting that is wrong, with its fix, and never repeats a value. */
export function readEnvironment(variables: NodeJS.ProcessEnv, { listens }: { listens: boolean }): Environment {
  const given = Object.fromEntries(Object.entries(variables).filter(([, value]) => value?.trim()));
  const { data, error } = environmentSchema.safeParse(given);
  const problems = error?.issues.map(({ path, message }) => `${String(path[0])}: ${message}`) ?? [];
  if (!given.FILES_DIR === !given.S3_BUCKET)
    problems.push("FILES_DIR, S3_BUCKET: set exactly one, to say where receipts are stored");
  if (!given.TLS_CERT_FILE !== !given.TLS_KEY_FILE) problems.push("TLS_CERT_FILE, TLS_KEY_FILE: set both or neither");
  if (!given.ANDROID_PACKAGE !== !given.ANDROID_CERT_FINGERPRINTS)
    problems.push("ANDROID_PACKAGE, ANDROID_CERT_FINGERPRINTS: set both or neither");
  if (listens && !given.TLS_CERT_FILE && !given.TRUSTED_PROXIES) {
    problems.push(
      "TLS_CERT_FILE, TRUSTED_PROXIES: give a certificate and its key, or the addresses of the proxy that ends TLS",
    );
  }
  for (const name of missingProviderVariables(given)) problems.push(`${name}: a card-data provider needs this too`);
  if (!data || problems.length > 0) throw new CommandError(["These settings need fixing:", ...problems].join("\n  "));
  return data;
}
