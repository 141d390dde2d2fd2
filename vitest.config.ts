import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{domain,reader,backend,fuzz}/**/*.test.ts"],
    globalSetup: ["scripts/build-server.mjs"],
    // Files share a process, which then compiles the backend and PGlite once. Each still has its own database.
    isolate: false,
    testTimeout: 300_000,
    hookTimeout: 120_000,
  },
});
