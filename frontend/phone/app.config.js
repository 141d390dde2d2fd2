module.exports = ({ config }) => {
  // The browser build lies below this path and calls the server that serves it.
  if (process.env.BROWSER_BUILD) return { ...config, experiments: { baseUrl: "/phone" } };

  const server = process.env.EXPO_PUBLIC_API_URL;
  if (!server?.startsWith("https:")) {
    if (process.env.NODE_ENV === "production")
      throw new Error("A release build needs EXPO_PUBLIC_API_URL to be an https address.");
    return config;
  }
  // iOS lets an app use a site's passkeys only if the build names that site.
  return { ...config, ios: { ...config.ios, associatedDomains: [`webcredentials:${new URL(server).hostname}`] } };
};
