import { afterAll, afterEach, beforeAll } from "vitest";

import { startBackend, type Backend } from "./backend";

/** One backend for a test file. Tests keep apart by each adding a company. */
export function useBackend(options?: Parameters<typeof startBackend>[0]): Backend {
  const backend = {} as Backend;
  beforeAll(async () => void Object.assign(backend, await startBackend(options)));
  afterEach(() => backend.setClock());
  afterAll(() => backend.close());
  return backend;
}
