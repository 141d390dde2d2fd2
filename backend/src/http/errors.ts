import { errorMessage, ERRORS, isErrorCode, Refusal, type ErrorCode, type ErrorReply } from "@expense/domain/errors";
import { languageOf } from "@expense/domain/language";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { hasZodFastifySchemaValidationErrors } from "fastify-type-provider-zod";

import { isOutage } from "../database/outage";

const CODE_OF_STATUS: Record<number, ErrorCode> = {
  404: "not_found",
  413: "request_too_large",
  429: "too_many_requests",
};

/** `detail` is an error code, or a library's own words. */
type Explained = { code: ErrorCode; issues: { path: string; detail: string }[] };

function explain(error: FastifyError | Refusal): Explained {
  if (error instanceof Refusal) {
    return { code: error.code, issues: error.issues.map(({ path, code }) => ({ path, detail: code })) };
  }
  const { statusCode = 500, message, validationContext } = error;
  // A malformed id names nothing.
  if (validationContext === "params") return { code: "not_found", issues: [] };
  if (hasZodFastifySchemaValidationErrors(error)) {
    const issues = error.validation.map((issue) => ({
      path: issue.instancePath.slice(1).replaceAll("/", "."),
      detail: issue.message ?? "",
    }));
    return { code: "invalid_request", issues };
  }
  if (statusCode >= 500) return { code: isOutage(error) ? "database_unavailable" : "internal", issues: [] };
  const code = CODE_OF_STATUS[statusCode];
  return code ? { code, issues: [] } : { code: "invalid_request", issues: [{ path: "", detail: message }] };
}

export function sendError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply) {
  const { code, issues } = explain(error);
  const { status } = ERRORS[code];
  if (status >= 500 && !(error instanceof Refusal)) request.log.error({ err: error }, "request failed");
  const language = languageOf(request.headers["accept-language"]);
  const body: ErrorReply = { code, message: errorMessage(code, language) };
  if (issues.length > 0) {
    body.issues = issues.map(({ path, detail }) => ({
      path,
      code: isErrorCode(detail) ? detail : "invalid_request",
      message: errorMessage(detail, language),
    }));
  }
  return reply.code(status).type("application/json").send(body);
}
