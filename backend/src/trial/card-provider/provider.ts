import { cardConsentsApi } from "@expense/domain/api/cards";
import { findIssuer } from "@expense/domain/cards/catalogue";
import { tokyoDay } from "@expense/domain/dates";
import { found } from "@expense/domain/errors";
import type { FastifyInstance } from "fastify";
import { createHash, randomUUID } from "node:crypto";

import type { Server } from "../../server";
import { createLedger } from "./ledger";
import { consentPage, controlPage } from "./pages";

export const STAND_IN_PATH = "/stand-in-provider";

const ISSUERS = ["rakuten-card", "smbc-card", "jcb-card", "amex", "mobile-suica", "mobile-pasmo", "mufg-bank"];
const PAGE_LENGTH = 10;
const TOKEN_SECONDS = 3600;
const WAIT_SECONDS = 30;

type Fields = Record<string, string | undefined>;
type Grant = { id: string; issuer: string; accessToken: string; refreshToken: string; accessEnds: number };

/**
 * Gives the trial and the tests a card-data provider to link to, on the server's own port. It speaks the feed in
 * docs/cards.md over real HTTP, and keeps its grants in memory. Call it before the server listens.
 */
export async function addStandInProvider({ app, context }: Server) {
  const { settings, now } = context;
  const client = { clientId: "trial", clientSecret: randomUUID() };
  const codes = new Map<string | undefined, { issuer: string; challenge?: string }>();
  const standIn = {
    behaviour: "work",
    grants: new Set<Grant>(),
    changesOf: createLedger(() => tokyoDay(now())),
  };
  const grantWith = (token: "accessToken" | "refreshToken", value?: string) =>
    [...standIn.grants].find((grant) => grant[token] === value);
  const isClient = (form: Fields) => form.client_id === client.clientId && form.client_secret === client.clientSecret;

  function redeem({ grant_type, code, code_verifier = "", refresh_token }: Fields) {
    if (grant_type === "refresh_token") return grantWith("refreshToken", refresh_token);
    const consent = codes.get(code);
    codes.delete(code);
    if (consent?.challenge !== createHash("sha256").update(code_verifier).digest("base64url")) return;
    return { id: randomUUID(), issuer: consent.issuer };
  }

  async function routes(scope: FastifyInstance) {
    scope.addContentTypeParser<string>("application/x-www-form-urlencoded", { parseAs: "string" }, (_, body, done) =>
      done(null, Object.fromEntries(new URLSearchParams(body))),
    );

    scope.get("/", (_request, reply) => reply.type("text/html").send(controlPage(standIn.behaviour)));
    scope.post<{ Body: Fields }>("/", ({ body: { control } }, reply) => {
      if (control === "expire") standIn.grants.clear();
      if (control === "work" || control === "fail" || control === "rate-limit") standIn.behaviour = control;
      return reply.redirect(`${STAND_IN_PATH}/`, 303);
    });

    scope.get<{ Querystring: Fields }>("/authorize", ({ query }, reply) => {
      const callback = new URL(cardConsentsApi.callback.path, settings.publicUrl).href;
      const isValid = query.redirect_uri === callback && query.code_challenge_method === "S256";
      const issuer = found(isValid ? findIssuer(query.institution ?? "") : null);
      const code = randomUUID();
      codes.set(code, { issuer: issuer.id, challenge: query.code_challenge });
      const answer = (fields: object) => `${callback}?${new URLSearchParams({ ...fields, state: query.state ?? "" })}`;
      const page = consentPage(issuer.name.ja, answer({ code }), answer({ error: "access_denied" }));
      return reply.type("text/html").send(page);
    });

    scope.post<{ Body: Fields }>("/token", ({ body }, reply) => {
      if (standIn.behaviour === "fail") return reply.code(503).send();
      if (!isClient(body)) return reply.code(400).send({ error: "invalid_client" });
      const redeemed = redeem(body);
      if (!redeemed) return reply.code(400).send({ error: "invalid_grant" });
      const accessEnds = now().getTime() + TOKEN_SECONDS * 1000;
      const grant = Object.assign(redeemed, { accessToken: randomUUID(), refreshToken: randomUUID(), accessEnds });
      standIn.grants.add(grant);
      return reply.send({
        token_type: "Bearer",
        access_token: grant.accessToken,
        refresh_token: grant.refreshToken,
        expires_in: TOKEN_SECONDS,
        account: `stand-in-${grant.issuer}`,
      });
    });

    scope.post<{ Body: Fields }>("/revoke", ({ body }, reply) => {
      if (standIn.behaviour === "fail") return reply.code(503).send();
      const grant = grantWith("refreshToken", body.token);
      if (grant && isClient(body)) standIn.grants.delete(grant);
      return reply.send();
    });

    scope.get<{ Querystring: Fields }>("/transactions", ({ query, headers }, reply) => {
      if (standIn.behaviour === "fail") return reply.code(503).send();
      if (standIn.behaviour === "rate-limit") return reply.code(429).header("retry-after", WAIT_SECONDS).send();
      const grant = grantWith("accessToken", headers.authorization?.replace(/^Bearer /, ""));
      if (!grant || grant.accessEnds < now().getTime()) {
        return reply.code(401).header("www-authenticate", 'Bearer error="invalid_token"').send();
      }
      const changes = standIn.changesOf(grant.issuer);
      const start = Number(query.cursor ?? 0);
      const end = Math.min(start + PAGE_LENGTH, changes.length);
      // Like real aggregators, it gives the same purchase another id under each consent.
      const transactions = changes.slice(start, end).map((one) => ({ ...one, id: `${grant.id}:${one.id}` }));
      return reply.send({ transactions, cursor: String(end), hasMore: end < changes.length });
    });
  }

  await app.register(routes, { prefix: STAND_IN_PATH });
  settings.cardProvider = {
    ...client,
    name: "Stand-in provider",
    issuers: ISSUERS,
    standIn: true,
    // A server on a free port learns its address only once it listens.
    get url() {
      return settings.publicUrl + STAND_IN_PATH;
    },
  };
  return standIn;
}
