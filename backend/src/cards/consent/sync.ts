import { found, Refusal } from "@expense/domain/errors";
import dayjs from "dayjs";

import type { Context } from "../../context";
import type { SourceRow } from "../../database/schema/cards";
import type { Owner } from "../../database/scope";
import { handleJob } from "../../jobs/handler";
import type { JobKind } from "../../jobs/queue";
import { findSource, listSourcesToSync, takeSyncTurn, updateUnderConsent, type SourceKey } from "../source-repository";
import { WITHOUT_CONSENT } from "../sources";
import { storeFeedPage } from "./feed-lines";
import { connectProvider, NotAuthorised, RateLimited, type Provider, type Tokens } from "./provider";

/** Renewed with every page, so it only has to outlast one. */
const TURN_SECONDS = 120;
/** A longer history, or a feed that never ends, goes on from its cursor at the next sync. */
const MOST_PAGES = 200;

const SYNC_SOURCE: JobKind<SourceKey> = { name: "sync-card-source", timeoutSeconds: 1800 };

const secondsAhead = ({ now }: Context, seconds: number) => dayjs(now()).add(seconds, "second").toISOString();

/** Each page is stored with its cursor, so a failure keeps what came before it and the next sync goes on from there. */
async function pullPages(context: Context, provider: Provider, source: SourceRow) {
  const { db, vault } = context;
  let tokens = await vault.unseal<Tokens>(source.sealedTokens ?? "");

  async function fetchPage(cursor: string | null) {
    try {
      return await provider.feedPage(tokens, cursor);
    } catch (error) {
      if (!(error instanceof NotAuthorised)) throw error;
      tokens = await provider.refresh(tokens);
      const stillLinked = await updateUnderConsent(db, source, { sealedTokens: await vault.seal(tokens) });
      if (!stillLinked) await provider.revoke(tokens);
      return provider.feedPage(tokens, cursor);
    }
  }

  let cursor = source.feedCursor;
  for (let count = 0; count < MOST_PAGES; count++) {
    const page = await fetchPage(cursor);
    const stillLinked = await db.transaction(async (tx) => {
      const progress = { feedCursor: page.cursor, busyUntil: secondsAhead(context, TURN_SECONDS) };
      const current = await updateUnderConsent(tx, source, progress);
      if (current) await storeFeedPage(tx, current, page);
      return current !== undefined;
    });
    if (!stillLinked || !page.hasMore) return;
    cursor = page.cursor;
  }
}

function outcomeOf(context: Context, error: unknown): Partial<SourceRow> {
  if (error instanceof NotAuthorised) return { ...WITHOUT_CONSENT, state: "expired" };
  if (error instanceof RateLimited) {
    return { syncProblem: "rate_limited", busyUntil: secondsAhead(context, error.waitSeconds) };
  }
  context.log.warn({ err: error }, "card sync failed");
  return { syncProblem: "unavailable", busyUntil: null };
}

/** One sync of a source at a time, because a refresh token may work only once. */
async function syncSource(context: Context, key: SourceKey) {
  const { db, now, settings } = context;
  if (!settings.cardProvider) return;
  const source = await takeSyncTurn(db, key, now().toISOString(), secondsAhead(context, TURN_SECONDS));
  if (!source) return;
  const outcome = await pullPages(context, connectProvider(settings.cardProvider, settings.publicUrl), source).then(
    () => ({ lastSyncAt: now().toISOString(), syncProblem: null, busyUntil: null }),
    (error: unknown) => outcomeOf(context, error),
  );
  await updateUnderConsent(db, source, outcome);
}

export async function syncOnDemand(context: Context, owner: Owner, id: string) {
  const source = found(await findSource(context.db, owner, id));
  if (source.method !== "consent" || !context.settings.cardProvider) throw new Refusal("consent_unavailable");
  if (source.state === "unlinked") throw new Refusal("source_unlinked");
  await syncSource(context, source);
  return found(await findSource(context.db, owner, id));
}

export const scheduledSyncJob = handleJob(
  { name: "sync-card-sources", timeoutSeconds: 600, cron: "30 6,18 * * *" },
  async ({ db, jobs }) => {
    for (const source of await listSourcesToSync(db)) await jobs.send(db, SYNC_SOURCE, source);
    jobs.wake(SYNC_SOURCE);
  },
);

export const sourceSyncJob = handleJob(SYNC_SOURCE, syncSource);
