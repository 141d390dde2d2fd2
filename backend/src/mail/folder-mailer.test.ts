import { mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";

import { createFolderMailer } from "./folder-mailer";

test("the trial's mail folder keeps no address of an erased person", async () => {
  const folder = await mkdtemp(join(tmpdir(), "mail-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  const mailer = createFolderMailer(folder);
  await mailer.send({ to: "leaver@example.net", subject: "Earlier", text: "" }, "leaver");
  await mailer.send({ to: "colleague@example.net", subject: "Other", text: "" }, "colleague");
  await mailer.forget?.("leaver");
  await mailer.send({ to: "leaver@example.net", subject: "Last", text: "" }, null);

  const texts = await Promise.all((await readdir(folder)).map((name) => readFile(join(folder, name), "utf8")));
  expect(texts.map((text) => text.trim()).sort()).toEqual([
    "To: (erased)\nSubject: Last",
    "To: colleague@example.net\nSubject: Other",
  ]);
});
