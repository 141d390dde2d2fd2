import type { cardConsentsApi, ConsentAnswer } from "@expense/domain/api/cards";
import type { ParsedRequestOf } from "@expense/domain/api/endpoint";
import { APP_SCHEME, CONSENT_RETURN_PATH, type ConsentClient } from "@expense/domain/cards/sources";
import { found, Refusal } from "@expense/domain/errors";
import type { Language } from "@expense/domain/language";
import dayjs from "dayjs";
import { randomBytes, randomUUID } from "node:crypto";

import type { Employee } from "../../actor";
import { changeAs } from "../../audit/change";
import type { Context } from "../../context";
import { handleJob } from "../../jobs/handler";
import { markIdsStale } from "../line-repository";
import { findSource, lockSource, updateSource } from "../source-repository";
import { addSource, WITHOUT_CONSENT } from "../sources";
import { connectProvider, NotAuthorised } from "./provider";
import { deleteConsentsBefore, insertConsent, takeConsent } from "./repository";
import { revokeLater } from "./revocation";
import { syncOnDemand } from "./sync";

const CONSENT_MINUTES = 30;

/** A fixed list, so that the callback cannot be made to redirect anywhere else. */
const CLIENT_ROOTS = new Map<string | undefined, string>(
  Object.entries({ app: `${APP_SCHEME}:/`, phone: "/phone", web: "/web" } satisfies Record<ConsentClient, string>),
);

const oldestLive = ({ now }: Context) => dayjs(now()).subtract(CONSENT_MINUTES, "minute").toISOString();

function providerFor({ settings }: Context, issuer: string) {
  if (!settings.cardProvider?.issuers.includes(issuer)) throw new Refusal("consent_unavailable");
  return connectProvider(settings.cardProvider, settings.publicUrl);
}

export async function startConsent(
  context: Context,
  owner: Employee,
  { client, ...source }: ParsedRequestOf<typeof cardConsentsApi.start>["body"],
) {
  const relinked = source.sourceId ? found(await findSource(context.db, owner, source.sourceId)) : null;
  if (relinked && (relinked.method !== "consent" || relinked.issuer !== source.issuer)) {
    throw new Refusal("consent_unavailable");
  }
  const state = `${client}.${randomBytes(32).toString("base64url")}`;
  const { url, verifier } = await providerFor(context, source.issuer).consentPage(source.issuer, state);
  const sealedVerifier = await context.vault.seal(verifier);
  await changeAs(context, owner, async ({ tx, companyId, at }) => {
    await insertConsent(tx, { state, companyId, ownerId: owner.id, source, sealedVerifier, createdAt: at });
  });
  return { url };
}

/**
 * The callback links nothing. The client hands the answer in under its own sign-in, so a consent page sent to someone
 * else cannot put their card into the sender's account.
 */
export function returnUrlFor(answer: ConsentAnswer) {
  const root = found(CLIENT_ROOTS.get(answer.state.split(".")[0]));
  return `${root}${CONSENT_RETURN_PATH}?${new URLSearchParams(answer)}`;
}

export async function finishConsent(context: Context, owner: Employee, answer: ConsentAnswer, language: Language) {
  const consent = await takeConsent(context.db, owner, answer.state, oldestLive(context));
  if (!consent) throw new Refusal("consent_lapsed");
  if (!answer.code) throw new Refusal(answer.error === "access_denied" ? "consent_declined" : "provider_unavailable");

  const { sourceId, ...wanted } = consent.source;
  const provider = providerFor(context, wanted.issuer);
  const { tokens, account } = await provider
    .exchange(answer.code, await context.vault.unseal<string>(consent.sealedVerifier))
    .catch((err: unknown) => {
      context.log.warn({ err }, "card consent failed");
      throw new Refusal(err instanceof NotAuthorised ? "consent_lapsed" : "provider_unavailable");
    });
  const sealedTokens = await context.vault.seal(tokens);

  const linked = await changeAs(context, owner, async (change) => {
    const source = sourceId
      ? found(await lockSource(change.tx, owner, sourceId))
      : await addSource(change, owner, { ...wanted, method: "consent", providerRef: account }, language);
    if (source.sealedTokens) await revokeLater(change, source.sealedTokens);
    await markIdsStale(change.tx, source);
    const consented = { consentId: randomUUID(), sealedTokens, providerRef: account };
    return updateSource(change.tx, source, { ...WITHOUT_CONSENT, ...consented, state: "active" });
  }).catch(async (error: unknown) => {
    await provider.revoke(tokens).catch((err: unknown) => context.log.warn({ err }, "unused consent not revoked"));
    throw error;
  });
  return syncOnDemand(context, owner, linked.id);
}

export const consentSweepJob = handleJob(
  { name: "sweep-card-consents", timeoutSeconds: 60, cron: "20 * * * *" },
  async (context) => {
    await deleteConsentsBefore(context.db, oldestLive(context));
  },
);
