/** Everything that a phone or browser keeps, by the name of its storage key. The clients can make no other key. */
export const DEVICE_POLICIES = {
  tokens: { treatment: "erase", note: "In the phone's keychain. The web client has only a cookie, which is cleared." },
  profile: { treatment: "erase", note: "The signed-in person's name and address." },
  cache: { treatment: "erase", note: "Lists for offline use. Cached images and downloads go with them." },
  queue: {
    treatment: "erase",
    note: "Queued photos and their files. An ordinary sign-out keeps them for their owner.",
  },
  picking: { treatment: "erase", note: "A note that the camera or gallery is open." },
  alerts: { treatment: "erase", note: "How far alerts have been raised. Alerts still showing are dismissed." },
  watch: { treatment: "erase", note: "The watch token. It goes last." },
  language: { treatment: "impersonal", note: "The device's own choice." },
} as const;

export type DeviceKey = keyof typeof DEVICE_POLICIES;
