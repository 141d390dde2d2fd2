import type { FastifyBaseLogger, FastifyRequest } from "fastify";
import { pino, type DestinationStream } from "pino";

/** An error without its message, which can quote a query's values or a person's address. */
export function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: "code" in error ? error.code : undefined,
    frames: error.stack?.replace(error.message, "").match(/(?<=^ +at ).+/gm),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

/** Logs hold route patterns and ids, never what people typed or where they connect from. */
export const createLog = (level: string, destination?: DestinationStream): FastifyBaseLogger =>
  pino(
    {
      level,
      serializers: {
        err: describeError,
        req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
      },
    },
    destination,
  );
