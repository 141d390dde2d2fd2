export type Method = "GET" | "POST" | "PUT" | "PATCH" | "DELETE";

export function fileForm(field: string, bytes: Uint8Array, name = "receipt.jpg") {
  const form = new FormData();
  form.append(field, new Blob([bytes]), name);
  return form;
}

/** Talks to the backend over HTTP. `send` gives any reply; the verbs give the body, and throw on a refusal. */
export function createClient(url: string, headers: () => Promise<Record<string, string>> = async () => ({})) {
  async function send(method: Method, path: string, body?: unknown, moreHeaders = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      headers: {
        "accept-language": "en",
        ...(isJson && { "content-type": "application/json" }),
        ...(await headers()),
        ...moreHeaders,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const json = response.headers.get("content-type")?.includes("json") ? JSON.parse(bytes.toString()) : undefined;
    return { status: response.status, headers: response.headers, body: json, bytes };
  }
  const verb = (method: Method) => async (path: string, body?: unknown) => {
    const reply = await send(method, path, body);
    if (reply.status >= 400) throw new Error(`${method} ${path} gave ${reply.status}: ${reply.bytes}`);
    return reply.body;
  };
  return {
    url,
    send,
    get: verb("GET"),
    post: verb("POST"),
    put: verb("PUT"),
    patch: verb("PATCH"),
    delete: verb("DELETE"),
    /** The status and error code, as `409 claim_frozen`. */
    async refusal(method: Method, path: string, body?: unknown) {
      const reply = await send(method, path, body);
      return `${reply.status} ${reply.body?.code}`;
    },
  };
}
