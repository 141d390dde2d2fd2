/** Everything that a phone or browser keeps of a person. The clients must name a way to wipe each. */
export const DEVICE_POLICIES = {
  session: {
    place: "tokens and profile",
    note: "In the keychain on a phone, and in a cookie and memory in a browser.",
  },
  cache: { place: "cached lists and images", note: "Whatever was fetched for the person." },
  queue: {
    place: "queued photos",
    note: "The files and their entries. An ordinary sign-out keeps them for their owner.",
  },
} as const;

export type DevicePlace = keyof typeof DEVICE_POLICIES;
