const listeners = new Set<(state: object) => void>();
const state = () => ({ isConnected: network.online, isInternetReachable: network.online });

export const network = {
  online: true,
  /** Every request that left the phone, as `POST /receipts`. */
  sent: [] as string[],
  /** The server acts on the next request that matches, and its reply never arrives. */
  loseReplyTo: null as RegExp | null,
  /** A proxy answers the requests that match with its own 413 page. */
  tooLargeForProxy: null as RegExp | null,
  setOnline(online: boolean) {
    network.online = online;
    listeners.forEach((listener) => listener(state()));
  },
  reset: () => Object.assign(network, { online: true, sent: [], loseReplyTo: null, tooLargeForProxy: null }),
};

export const netInfo = {
  configure() {},
  fetch: async () => state(),
  addEventListener(listener) {
    listeners.add(listener);
    listener(state());
    return () => listeners.delete(listener);
  },
};

export class PhoneFormData {
  parts = [];
  append(name, value, fileName?) {
    this.parts.push({ name, value, fileName });
  }
}

/** Like expo/fetch, it reads a file part's `bytes()`, and so throws on `{ uri, name, type }`. */
async function encode({ parts }: PhoneFormData) {
  const form = new outside.FormData();
  for (const { name, value, fileName } of parts) {
    if (typeof value === "string") form.append(name, value);
    else form.append(name, new outside.Blob([await value.bytes()]), fileName ?? value.name);
  }
  return form;
}

export async function phoneFetch(url, init = {}) {
  if (!network.online) throw new TypeError("Network request failed");
  const request = `${init.method ?? "GET"} ${new URL(url).pathname}`;
  network.sent.push(request);
  if (network.tooLargeForProxy?.test(request)) return { ok: false, status: 413, headers: new Map() };
  const isLost = network.loseReplyTo?.test(request);
  if (isLost) network.loseReplyTo = null;
  const body = init.body instanceof PhoneFormData ? await encode(init.body) : init.body;
  const response = await outside.fetch(url, { ...init, body });
  if (isLost) throw new TypeError("Network request failed");
  return response;
}
