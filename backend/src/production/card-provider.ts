import { findIssuer } from "@expense/domain/cards/catalogue";
import { z } from "zod";

import type { CardProviderSettings } from "../cards/consent/provider";

export const cardProviderVariables = z.object({
  CARD_PROVIDER_URL: z.url({ protocol: /^https$/, error: "set it to the provider's https address" }),
  CARD_PROVIDER_NAME: z.string(),
  CARD_PROVIDER_CLIENT_ID: z.string(),
  CARD_PROVIDER_CLIENT_SECRET: z.string(),
  CARD_PROVIDER_ISSUERS: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .refine((ids) => ids.every(findIssuer), "list ids from the catalogue, such as rakuten-card,mobile-suica"),
});

type Variables = Partial<z.output<typeof cardProviderVariables>>;

/** A provider is optional, but half of one is a mistake. */
export function missingProviderVariables(given: object): string[] {
  const names = Object.keys(cardProviderVariables.shape);
  const missing = names.filter((name) => !(name in given));
  return missing.length < names.length ? missing : [];
}

export function cardProviderOf(env: Variables): CardProviderSettings | undefined {
  if (!env.CARD_PROVIDER_URL) return;
  return {
    url: env.CARD_PROVIDER_URL,
    name: env.CARD_PROVIDER_NAME ?? "",
    clientId: env.CARD_PROVIDER_CLIENT_ID ?? "",
    clientSecret: env.CARD_PROVIDER_CLIENT_SECRET ?? "",
    issuers: env.CARD_PROVIDER_ISSUERS ?? [],
  };
}
