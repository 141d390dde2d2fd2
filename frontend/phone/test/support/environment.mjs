import ReactNativeEnvironment from "@react-native/jest-preset/jest/react-native-env.js";
import { register } from "tsx/esm/api";

register();

/** Runs the real backend beside each test file, outside Jest's sandbox, and hands in Node's own networking. */
export default class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const { startBackend, steps } = await import("./backend-harness.mts");
    this.backend = await startBackend();
    this.global.outside = { backend: this.backend, steps, fetch, FormData, Blob, WritableStream };
  }

  async teardown() {
    await this.backend?.close();
    await super.teardown();
  }
}
