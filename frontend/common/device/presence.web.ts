import { onlineManager } from "@tanstack/react-query";

/** TanStack Query follows a browser's events by itself, but starts out believing that it is online. */
export const watchPresence = () => onlineManager.setOnline(navigator.onLine);
