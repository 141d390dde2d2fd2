/** The browser build has the inbox alone. */
export const DeviceAlerts = () => null;
