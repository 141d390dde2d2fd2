import type { CardSource, NewSource } from "@expense/domain/api/cards";
import { CATALOGUE, findIssuer } from "@expense/domain/cards/catalogue";
import { MAX_SOURCES } from "@expense/domain/cards/sources";
import { found, Refusal } from "@expense/domain/errors";
import type { Language } from "@expense/domain/language";

import type { Change } from "../audit/change";
import type { Settings } from "../context";
import { wholePage } from "../database/paging";
import type { SourceRow } from "../database/schema/cards";
import type { Owner } from "../database/scope";
import { SOURCE_STUB } from "../deletion/policy/evidence";
import { deleteConsentsOf } from "./consent/repository";
import { revokeLater } from "./consent/revocation";
import { deleteUnmatchedLines, hasLines } from "./line-repository";
import { deleteSource, insertSource, lockSource, lockSources, updateSource } from "./source-repository";
import { hasOwnLayout } from "./statements/layouts";

export const sourceView = (source: SourceRow): CardSource => ({ ...source, userId: source.ownerId });

export const catalogueFor = ({ cardProvider }: Settings) => ({
  ...wholePage(
    CATALOGUE.map((issuer) => ({
      ...issuer,
      byConsent: cardProvider?.issuers.includes(issuer.id) ?? false,
      byOwnLayout: hasOwnLayout(issuer.id),
    })),
  ),
  provider: cardProvider ? { name: cardProvider.name, standIn: cardProvider.standIn ?? false } : null,
});

/**
 * A card that was unlinked and is added again gets its old source back. That source knows which lines were already
 * claimed, so none can be claimed twice.
 */
export async function addSource(
  change: Change,
  owner: Owner,
  {
    issuer,
    label,
    paidBy,
    method,
    providerRef = "",
  }: NewSource & { method: SourceRow["method"]; providerRef?: string },
  language: Language,
) {
  const sources = await lockSources(change.tx, owner);
  const alike = sources.filter((source) => source.issuer === issuer && source.method === method);
  const unlinked = alike.filter((source) => source.state === "unlinked" && source.paidBy === paidBy);
  const earlier =
    alike.find((source) => providerRef !== "" && source.providerRef === providerRef) ??
    unlinked.find((source) => source.label === label) ??
    unlinked.at(-1);
  if (earlier) {
    return updateSource(change.tx, earlier, { label: label ?? earlier.label, paidBy, state: "active", removed: false });
  }

  if (sources.filter(({ removed }) => !removed).length >= MAX_SOURCES) throw new Refusal("too_many_sources");
  const { type, name } = found(findIssuer(issuer));
  return insertSource(change.tx, {
    companyId: owner.companyId,
    ownerId: owner.id,
    issuer,
    type,
    label: label ?? name[language],
    paidBy,
    method,
    state: "active",
    createdAt: change.at,
  });
}

export const WITHOUT_CONSENT = {
  consentId: null,
  sealedTokens: null,
  feedCursor: null,
  syncProblem: null,
  busyUntil: null,
} satisfies Partial<SourceRow>;

async function unlink(change: Change, source: SourceRow) {
  if (source.sealedTokens) await revokeLater(change, source.sealedTokens);
  return updateSource(change.tx, source, { ...WITHOUT_CONSENT, state: "unlinked" });
}

/** `stub` is written over a source that must stay for the lines that items use. */
async function remove(change: Change, source: SourceRow, stub: Partial<SourceRow> = {}) {
  await unlink(change, source);
  await deleteUnmatchedLines(change.tx, source);
  if (await hasLines(change.tx, source)) await updateSource(change.tx, source, { ...stub, removed: true });
  else await deleteSource(change.tx, source);
}

export const unlinkSource = async (change: Change, owner: Owner, id: string) =>
  unlink(change, found(await lockSource(change.tx, owner, id)));

export const removeSource = async (change: Change, owner: Owner, id: string) =>
  remove(change, found(await lockSource(change.tx, owner, id)));

/**
 * For a deletion request: revokes every consent and deletes all but the lines that items still use, whose source
 * becomes a nameless stub. Call it after deleting items, and again when the kept ones go.
 */
export async function eraseCardData(change: Change, owner: Owner) {
  await deleteConsentsOf(change.tx, owner);
  for (const source of await lockSources(change.tx, owner)) {
    await remove(change, source, SOURCE_STUB);
  }
}
