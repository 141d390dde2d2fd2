import { cardConsentsApi, cardSourcesApi, type CardSource, type NewSource } from "@expense/domain/api/cards";
import { router } from "expo-router";

import { call } from "@expense/common/api/call";

import { CONSENT_CLIENT, openConsentPage } from "./consent-browser";

export const importPath = ({ id }: Pick<CardSource, "id">) => `/sources/${id}/import`;

/** Takes the person to the next step: the provider's consent page, or choosing a statement. */
export async function linkSource(
  { method, issuer, label, paidBy }: NewSource & Pick<CardSource, "method">,
  sourceId?: string,
) {
  const source = { issuer, label, paidBy };
  if (method === "file") return router.push(importPath(await call(cardSourcesApi.create, { body: source })));
  const { url } = await call(cardConsentsApi.start, { body: { ...source, sourceId, client: CONSENT_CLIENT } });
  await openConsentPage(url);
}
