const { dirname, join } = require('node:path');

// Notifee adds this folder itself, but too late for a Gradle build that configures projects on demand.
const notifeeMaven = join(dirname(require.resolve('@notifee/react-native/package.json')), 'android/libs');

/** Links and passkeys are tied to a domain when the app is built, so they need a build for one server. */
function withServerDomain(config, host) {
  const links = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host, pathPrefix: '/app/' }],
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`, `webcredentials:${host}`] },
    android: { ...config.android, intentFilters: [links] },
  };
}

/** Adds to app.json what depends on the machine or on the organisation's server. */
module.exports = ({ config }) => {
  const server = process.env.EXPO_PUBLIC_MUSTER_URL;
  return {
    ...(server ? withServerDomain(config, new URL(server).hostname) : config),
    plugins: [...config.plugins, ['expo-build-properties', { android: { extraMavenRepos: [notifeeMaven] } }]],
  };
};
