import type { Endpoint } from "@expense/domain/api/endpoint";
import { errorReplySchema, Refusal, type ErrorCode } from "@expense/domain/errors";
import { languageOf } from "@expense/domain/language";
import { hasRole } from "@expense/domain/roles";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { z } from "zod";

import type { Actor } from "../actor";
import { authenticate } from "../auth/sessions";
import type { Context } from "../context";
import type { FileReply, Route } from "./route";

declare module "fastify" {
  interface FastifyRequest {
    actor?: Actor;
  }
  interface FastifyContextConfig {
    endpoint?: Endpoint;
  }
}

const SIGN_IN_SHARE_OF_RATE = 0.1;

async function readUpload(request: FastifyRequest, field: string | undefined, maxBytes: number, tooLarge: ErrorCode) {
  const FORM_OVERHEAD_BYTES = 64 * 1024;
  if (Number(request.headers["content-length"]) > maxBytes + FORM_OVERHEAD_BYTES) throw new Refusal(tooLarge);
  // A body that is no form, or a form that cannot be read, such as one without its boundary, brings no file.
  const part = await request.file({ limits: { fileSize: maxBytes } }).catch(() => undefined);
  if (!part || part.fieldname !== field) throw Refusal.ofField(field ?? "", "file_missing");
  // Not `toBuffer`, which misses a cut that falls between two chunks and returns the cut file.
  const bytes = await buffer(part.file).catch(() => {
    throw new Refusal("upload_cut_short");
  });
  if (part.file.truncated) throw new Refusal(tooLarge);
  return bytes;
}

function sendFile(reply: FastifyReply, { content, mediaType, fileName }: FileReply) {
  if (fileName) reply.header("content-disposition", `attachment; filename="${fileName}"`);
  return reply
    .type(mediaType)
    .send(content instanceof Uint8Array ? content : Readable.from(content, { objectMode: false }));
}

function schemaOf({ summary, access, params, query, body, reply, status, path }: Endpoint) {
  const success = reply instanceof z.ZodType ? { [status ?? 200]: reply } : {};
  return {
    summary,
    description: access === "public" ? "Needs no sign-in." : `Roles: ${access.join(", ")}.`,
    tags: [path.split("/")[1] ?? ""],
    security: access === "public" ? [] : [{ bearer: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { ...success, "4xx": errorReplySchema },
  };
}

export function registerRoute(app: FastifyInstance, context: Context, { endpoint, handle }: Route) {
  const { access } = endpoint;
  const signInLimit = { max: context.settings.requestsPerMinute * SIGN_IN_SHARE_OF_RATE, groupId: "sign-in" };
  app.route({
    method: endpoint.method,
    url: endpoint.path,
    schema: schemaOf(endpoint),
    config: { endpoint, ...(endpoint.path.startsWith("/auth/") && { rateLimit: signInLimit }) },
    // After the rate limit, and before the body is read.
    async preParsing(request, reply) {
      reply.header("cache-control", "no-store");
      if (access === "public") return;
      request.actor = await authenticate(context, request.headers.authorization);
      if (!hasRole(request.actor.role, access)) throw new Refusal("forbidden");
    },
    async preValidation(request) {
      if (endpoint.body && request.isMultipart()) throw new Refusal("json_expected");
      request.body ??= {};
    },
    async handler(request, reply) {
      const call = {
        actor: request.actor,
        params: request.params,
        query: request.query,
        body: request.body,
        language: languageOf(request.headers["accept-language"]),
        upload: (maxBytes: number, tooLarge: ErrorCode) => readUpload(request, endpoint.upload, maxBytes, tooLarge),
        reply,
      };
      const answer = await handle(context, call as never);
      if (reply.sent) return reply;
      if (endpoint.reply === "file") return sendFile(reply, answer as FileReply);
      return endpoint.reply && answer != null
        ? reply.code(endpoint.status ?? 200).send(answer)
        : reply.code(204).send();
    },
  });
}
