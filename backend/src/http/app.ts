import { systemApi } from "@expense/domain/api/system";
import { Refusal } from "@expense/domain/errors";
import compress from "@fastify/compress";
import cookie from "@fastify/cookie";
import helmet from "@fastify/helmet";
import multipart from "@fastify/multipart";
import Fastify, { type FastifyInstance, type FastifyServerOptions } from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";
import { setTimeout } from "node:timers/promises";
import { z } from "zod";

import type { Context } from "../context";
import { serveClients } from "./clients";
import { sendError } from "./errors";
import { serveOpenApi } from "./openapi";
import { limitRequestRate } from "./rate-limit";
import { registerRoute } from "./register";
import type { Route } from "./route";

/** How TLS reaches the server: with its own certificate, or through a proxy that says so. The trial has neither. */
export type Transport = { certificate?: { cert: Buffer; key: Buffer }; trustedProxies?: string[] };

/** Long enough for the largest file on a weak mobile signal. */
const REQUEST_TIMEOUT_MS = 10 * 60_000;
const CLOSING_GRACE_MS = 15_000;

export async function buildApp(context: Context, routes: readonly Route[], transport?: Transport) {
  const options: FastifyServerOptions = {
    loggerInstance: context.log,
    // A path that the router cannot read names nothing.
    frameworkErrors: (_error, request, reply) => void sendError(new Refusal("not_found"), request, reply),
    forceCloseConnections: "idle",
    // The database closes last, so a request that arrives during a shutdown can still be answered.
    return503OnClosing: false,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: transport?.trustedProxies ?? false,
    ...(transport?.certificate && { https: transport.certificate }),
  };
  const app = Fastify(options);
  if (transport) {
    app.addHook("onRequest", async (request) => {
      if (request.protocol !== "https" && request.routeOptions.url !== systemApi.health.path)
        throw new Refusal("tls_required");
    });
  }
  app.setValidatorCompiler(validatorCompiler);
  // Parsing a reply drops every field that its endpoint does not declare.
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    let compiled: z.ZodType | undefined;
    return (reply) => JSON.stringify((compiled ??= z.compile(schema)).parse(reply));
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(new Refusal("not_found"), request, reply));

  // Many clients name JSON on a call that has no body.
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser<string>("application/json", { parseAs: "string" }, (request, body, done) =>
    body === "" ? done(null, {}) : parseJson(request, body, done),
  );

  const secure = context.settings.publicUrl.startsWith("https:");
  await app.register(helmet, {
    hsts: secure,
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", "data:", "blob:"],
        mediaSrc: ["'self'", "blob:"],
        connectSrc: ["'self'", "data:", "blob:"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", "data:"],
        upgradeInsecureRequests: secure ? [] : null,
      },
    },
  });
  await limitRequestRate(app, context);
  await app.register(cookie);
  await app.register(multipart, { limits: { files: 1, fields: 10, fieldSize: 1024 } });
  await app.register(compress, { encodings: ["gzip"], threshold: 4096, globalDecompression: false });

  await serveOpenApi(app);
  for (const route of routes) registerRoute(app, context, route);
  // The phone app's browser build is for trying it out: a browser has no keychain for its tokens.
  await serveClients(app, transport ? ["web"] : ["web", "phone"]);
  return app;
}

/** Node closes idle connections only once, so one whose request ends later would hold the server open for a minute. */
export async function closeApp(app: FastifyInstance) {
  const sweep = setInterval(() => app.server.closeIdleConnections(), 100);
  const isLate = await Promise.race([app.close(), setTimeout(CLOSING_GRACE_MS, true, { ref: false })]);
  if (isLate) app.log.warn("unfinished requests are cut off");
  clearInterval(sweep);
}
