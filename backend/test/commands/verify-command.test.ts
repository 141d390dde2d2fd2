import { chmod, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";

import { openEmbeddedDatabase } from "../../src/database/embedded";
import { createFolderStore } from "../../src/files/folder-store";
import { createLog } from "../../src/log";
import { startBackend } from "../backend";
import { runCommand } from "../production/deployment";
import { capture } from "../steps";

test("the verify command passes intact books, and names an altered image with a failing exit code", async () => {
  const folder = await mkdtemp(join(tmpdir(), "verify-"));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  const backend = await startBackend({
    connection: await openEmbeddedDatabase({ dataDir: join(folder, "database") }),
    files: await createFolderStore(join(folder, "files"), createLog("warn")),
  });
  const receipt = await capture(await backend.signIn("applicant@example.com"));
  await backend.close();
  async function verify(...options: string[]) {
    const command = runCommand(["verify", ...options], { DATA_DIR: folder });
    return [await command.ended, command.output];
  }

  expect(await verify("--company", receipt.companyId)).toEqual([0, expect.stringMatching(/: intact.*files: 1/)]);
  const image = join(folder, "files", receipt.imageKey);
  await chmod(image, 0o600).then(() => writeFile(image, "other bytes"));
  expect(await verify()).toEqual([1, expect.stringContaining(`A receipt image was altered: ${receipt.id} v1`)]);
});
