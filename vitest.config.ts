import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{domain,reader,backend,frontend/common}/**/*.test.ts"],
    globalSetup: ["scripts/build-server.mjs"],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
