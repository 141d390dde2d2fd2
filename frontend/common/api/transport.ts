import type { Endpoint, ReplyOf, RequestOf } from "@expense/domain/api/endpoint";
import { errorReplySchema } from "@expense/domain/errors";

import { apiUrl } from "@expense/common/client";
import { currentLanguage } from "@expense/common/i18n/language";

import { ApiError, NetworkError } from "./errors";

/** `query` may be left out. An endpoint that takes a file gets it as `file`. */
export type CallOf<E extends Endpoint> = Omit<RequestOf<E>, "query"> &
  Partial<Pick<RequestOf<E>, "query" & keyof RequestOf<E>>> &
  (E extends { upload: string } ? { file: Blob } : unknown);

/** The request is optional when nothing in it is required. */
export type CallArguments<E extends Endpoint, Options = never> =
  object extends CallOf<E> ? [request?: CallOf<E>, options?: Options] : [request: CallOf<E>, options?: Options];

export type LooseCall = { params?: Record<string, unknown>; query?: object; body?: unknown; file?: Blob };

const TIMEOUT_MS = 30_000;
const FILE_TIMEOUT_MS = 10 * 60_000;

export function pathOf(endpoint: Endpoint, { params, query = {} }: LooseCall) {
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params?.[name])));
  const given = Object.entries(query).filter(([, value]) => value != null);
  const search = new URLSearchParams(given.map(([name, value]) => [name, String(value)])).toString();
  return search ? `${path}?${search}` : path;
}

function contentOf(endpoint: Endpoint, { body, file }: LooseCall) {
  if (endpoint.upload && file) {
    const form = new FormData();
    form.append(endpoint.upload, file);
    return { body: form };
  }
  return body === undefined ? {} : { body: JSON.stringify(body), headers: { "content-type": "application/json" } };
}

/** One HTTP exchange. `read` takes the body of a good reply, under the same time limit. */
export async function exchange<Result>(
  endpoint: Endpoint,
  request: LooseCall,
  accessToken: string | null,
  read: (response: Response) => Promise<Result>,
): Promise<Result> {
  const { body, headers } = contentOf(endpoint, request);
  const abort = new AbortController();
  const timer = setTimeout(
    () => abort.abort(),
    request.file || endpoint.reply === "file" ? FILE_TIMEOUT_MS : TIMEOUT_MS,
  );
  try {
    const response = await fetch(apiUrl() + pathOf(endpoint, request), {
      method: endpoint.method,
      body,
      headers: {
        ...headers,
        "accept-language": currentLanguage(),
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      },
      signal: abort.signal,
    });
    if (response.ok) return await read(response);
    if (response.status === 413 && !response.headers.get("content-type")?.includes("json")) {
      throw new ApiError(413, { code: "request_too_large", message: "" });
    }
    // Any other reply that is not in the API's own form came from a proxy or a captive portal.
    throw new ApiError(response.status, errorReplySchema.parse(await response.json()));
  } catch (error) {
    throw error instanceof ApiError ? error : new NetworkError("No answer from the server", { cause: error });
  } finally {
    clearTimeout(timer);
  }
}

export const readJson = <E extends Endpoint>(response: Response): Promise<ReplyOf<E>> =>
  response.status === 204 ? Promise.resolve(null as ReplyOf<E>) : response.json();

export const callPublic = <E extends Endpoint>(endpoint: E, request: CallOf<E>) =>
  exchange(endpoint, request as LooseCall, null, readJson<E>);
