import dayjs from "dayjs";

import type { Change } from "../../audit/change";
import type { Context } from "../../context";
import { handleJob } from "../../jobs/handler";
import type { JobKind } from "../../jobs/queue";
import { connectProvider, type Tokens } from "./provider";
import { deleteRevocation, deleteRevocationsBefore, insertRevocation, listRevocations } from "./repository";

const REVOKE: JobKind = { name: "revoke-card-consents", timeoutSeconds: 600, cron: "10 * * * *" };
const HOURS_TRIED = 72;

/** Unlinking and erasure never wait for the provider, and still revoke when it is down for a while. */
export async function revokeLater(change: Change, sealedTokens: string) {
  await insertRevocation(change.tx, sealedTokens, change.at);
  await change.enqueue(REVOKE, {});
}

async function revokeWaiting({ db, now, settings, vault }: Context) {
  await deleteRevocationsBefore(db, dayjs(now()).subtract(HOURS_TRIED, "hour").toISOString());
  if (!settings.cardProvider) return;
  const provider = connectProvider(settings.cardProvider, settings.publicUrl);
  const failures: unknown[] = [];
  for (const { id, sealedTokens } of await listRevocations(db)) {
    try {
      await provider.revoke(await vault.unseal<Tokens>(sealedTokens));
      await deleteRevocation(db, id);
    } catch (error) {
      failures.push(error);
    }
  }
  if (failures.length > 0) throw failures[0];
}

export const revocationJob = handleJob(REVOKE, revokeWaiting);
