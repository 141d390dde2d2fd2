// iOS lets an app use a site's passkeys only if the build names that site.
module.exports = ({ config }) => {
  const server = process.env.EXPO_PUBLIC_API_URL;
  if (!server?.startsWith("https:")) return config;
  return { ...config, ios: { ...config.ios, associatedDomains: [`webcredentials:${new URL(server).hostname}`] } };
};
