// The system's notification centre and task scheduler.
import { create } from "zustand";

const useLastTap = create(() => ({ tap: null }));

export const system = {
  permission: { granted: true },
  channels: [],
  shown: [],
  tap: (request) => useLastTap.setState({ tap: { notification: { request } } }),
  reset: () => Object.assign(system, { permission: { granted: true }, channels: [], shown: [] }),
};

export const notifications = {
  AndroidImportance: { DEFAULT: 5 },
  setNotificationHandler() {},
  setNotificationChannelAsync: async (id) => void (system.channels.includes(id) || system.channels.push(id)),
  getPermissionsAsync: async () => system.permission,
  requestPermissionsAsync: async () => (system.permission = { granted: true }),
  scheduleNotificationAsync: async (request) => void system.shown.push(request),
  dismissAllNotificationsAsync: async () => void (system.shown = []),
  useLastNotificationResponse: () => useLastTap().tap,
  clearLastNotificationResponse: () => useLastTap.setState({ tap: null }),
};

export const tasks = { defined: new Map(), registered: new Set() };

export const taskManager = { defineTask: (name, work) => void tasks.defined.set(name, work) };

export const backgroundTask = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async (name) => void tasks.registered.add(name),
  unregisterTaskAsync: async (name) => void tasks.registered.delete(name),
};
