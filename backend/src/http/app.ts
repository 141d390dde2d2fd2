import { Refusal } from "@expense/domain/errors";
import compress from "@fastify/compress";
import cookie from "@fastify/cookie";
import helmet from "@fastify/helmet";
import multipart from "@fastify/multipart";
import rateLimit from "@fastify/rate-limit";
import Fastify from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";

import type { Context } from "../context";
import { serveClients } from "./clients";
import { sendError } from "./errors";
import { serveOpenApi } from "./openapi";
import { registerRoute } from "./register";
import type { Route } from "./route";

export async function buildApp(context: Context, routes: readonly Route[]) {
  const app = Fastify({ loggerInstance: context.log, forceCloseConnections: "idle" });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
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
  await app.register(rateLimit, { max: context.settings.requestsPerMinute, timeWindow: "1 minute" });
  await app.register(cookie);
  await app.register(multipart, { limits: { files: 1, fields: 10, fieldSize: 1024 } });
  await app.register(compress, { encodings: ["gzip"], threshold: 4096, globalDecompression: false });

  await serveOpenApi(app);
  for (const route of routes) registerRoute(app, context, route);
  await serveClients(app);
  return app;
}
