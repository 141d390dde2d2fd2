import type * as Native from "./vault";

// Only the phone app's browser build keeps tokens here. The web client has its cookie.
export const vault: typeof Native.vault = {
  read: async (key) => localStorage.getItem(key),
  write: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};
