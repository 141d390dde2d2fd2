// The client of the card-data provider. docs/cards.md states the same contract for those who build one.
import { cardConsentsApi } from "@expense/domain/api/cards";
import * as oauth from "openid-client";
import { z } from "zod";

export type CardProviderSettings = {
  /** Shown to people before they consent. */
  name: string;
  url: string;
  clientId: string;
  clientSecret: string;
  /** The catalogue entries that it can link. */
  issuers: string[];
  /** The trial's provider, whose lines are invented. Only it may be reached without TLS. */
  standIn?: boolean;
};

export type Tokens = { accessToken: string; refreshToken?: string };

const TIMEOUT_SECONDS = 20;
const DEFAULT_WAIT_SECONDS = 60;
const LONGEST_WAIT_SECONDS = 24 * 60 * 60;
const MOST_A_PAGE = 1000;

const reference = z.string().regex(/^[ -~]{1,500}$/);

const feedPageSchema = z.object({
  transactions: z
    .array(
      z.object({
        id: reference,
        date: z.iso.date().regex(/^2/),
        description: z.string(),
        amountYen: z.int32(),
        kind: z.string(),
      }),
    )
    .max(MOST_A_PAGE),
  cursor: reference,
  hasMore: z.boolean(),
});
export type FeedPage = z.infer<typeof feedPageSchema>;

/** The token or the grant behind it is no longer good. */
export class NotAuthorised extends Error {}

export class RateLimited extends Error {
  readonly waitSeconds: number;

  constructor(response: Response) {
    super("The provider asked for a pause");
    const asked = Number(response.headers.get("retry-after"));
    this.waitSeconds = asked > 0 ? Math.min(asked, LONGEST_WAIT_SECONDS) : DEFAULT_WAIT_SECONDS;
  }
}

function refuseGrant(error: unknown): never {
  throw error instanceof oauth.ResponseBodyError && error.error === "invalid_grant" ? new NotAuthorised() : error;
}

export type Provider = ReturnType<typeof connectProvider>;

export function connectProvider({ url, clientId, clientSecret, standIn }: CardProviderSettings, publicUrl: string) {
  const at = (path: string) => `${url.replace(/\/$/, "")}/${path}`;
  const redirectUri = new URL(cardConsentsApi.callback.path, publicUrl).href;
  const server = {
    issuer: url,
    authorization_endpoint: at("authorize"),
    token_endpoint: at("token"),
    revocation_endpoint: at("revoke"),
  };
  const client = new oauth.Configuration(server, clientId, clientSecret);
  client.timeout = TIMEOUT_SECONDS;
  if (standIn) oauth.allowInsecureRequests(client);

  return {
    async consentPage(institution: string, state: string) {
      const verifier = oauth.randomPKCECodeVerifier();
      const page = oauth.buildAuthorizationUrl(client, {
        redirect_uri: redirectUri,
        scope: "transactions",
        institution,
        state,
        code_challenge: await oauth.calculatePKCECodeChallenge(verifier),
        code_challenge_method: "S256",
      });
      return { url: page.href, verifier };
    },

    async exchange(code: string, pkceCodeVerifier: string) {
      const answer = new URL(`${redirectUri}?${new URLSearchParams({ code })}`);
      const grant = await oauth.authorizationCodeGrant(client, answer, { pkceCodeVerifier }).catch(refuseGrant);
      const tokens: Tokens = { accessToken: grant.access_token, refreshToken: grant.refresh_token };
      return { tokens, account: reference.catch("").parse(grant.account) };
    },

    async refresh({ refreshToken }: Tokens): Promise<Tokens> {
      if (!refreshToken) throw new NotAuthorised();
      const grant = await oauth.refreshTokenGrant(client, refreshToken).catch(refuseGrant);
      return { accessToken: grant.access_token, refreshToken: grant.refresh_token ?? refreshToken };
    },

    revoke: ({ accessToken, refreshToken }: Tokens) => oauth.tokenRevocation(client, refreshToken ?? accessToken),

    async feedPage({ accessToken }: Tokens, cursor: string | null): Promise<FeedPage> {
      const feed = new URL(at("transactions"));
      if (cursor) feed.searchParams.set("cursor", cursor);
      const response = await oauth.fetchProtectedResource(client, accessToken, feed, "GET").catch((error: unknown) => {
        if (error instanceof oauth.WWWAuthenticateChallengeError) return error.response;
        throw error;
      });
      if (response.ok) return feedPageSchema.parse(await response.json());
      if (response.status === 401) throw new NotAuthorised();
      if (response.status === 429) throw new RateLimited(response);
      throw Object.assign(new Error("The feed failed"), { code: response.status });
    },
  };
}
