import type * as Native from "./read-on-device";

/** A browser has no text recognition. */
export const readOnDevice: typeof Native.readOnDevice = async () => null;
