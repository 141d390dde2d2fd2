import { randomUUID } from "node:crypto";
import { mkdir, readdir, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";

import type { Mailer } from "./mailer";

/** The trial's stand-in for a mail server: one text file a message. It outlives an erasure, so it takes part in one. */
export const createFolderMailer = (folder: string): Mailer => ({
  async send({ to, subject, text }, userId) {
    await mkdir(folder, { recursive: true });
    const path = join(folder, `${Date.now()}-${randomUUID()}-${userId ?? "erased"}.txt`);
    await writeFile(path, `To: ${userId ? to : "(erased)"}\nSubject: ${subject}\n\n${text}\n`);
  },
  async forget(userId) {
    await mkdir(folder, { recursive: true });
    for (const name of await readdir(folder)) {
      if (name.endsWith(`-${userId}.txt`)) await rm(join(folder, name), { force: true });
    }
  },
});
