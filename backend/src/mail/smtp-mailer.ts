import { createTransport } from "nodemailer";

import { isLoopback } from "../loopback";
import type { Mailer } from "./mailer";

const TIMEOUT_MS = 30_000;

/** `smtps:` is TLS from the first byte. `smtp:` must upgrade with STARTTLS, unless the server is on this machine. */
export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const { protocol, hostname, port, username, password } = new URL(smtpUrl);
  const secure = protocol === "smtps:";
  const transport = createTransport({
    host: hostname.replace(/^\[|\]$/g, ""),
    port: Number(port) || (secure ? 465 : 587),
    secure,
    ...(isLoopback(hostname) ? { ignoreTLS: true } : { requireTLS: true }),
    ...(username && { auth: { user: decodeURIComponent(username), pass: decodeURIComponent(password) } }),
    connectionTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return { send: async ({ to, subject, text }) => void (await transport.sendMail({ from, to, subject, text })) };
}
