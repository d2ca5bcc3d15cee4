const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const withAndroidFile = require('./withAndroidFile');

const rules = (allowsHttp) => `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${allowsHttp}">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;

/** Trusts the certificate authorities that the organisation has installed, which Android apps otherwise ignore. */
module.exports = (config) => {
  // These rules override `usesCleartextTraffic`, by which a development build reaches Metro.
  for (const build of ['main', 'debug', 'debugOptimized'])
    config = withAndroidFile(config, `${build}/res/xml/network_security_config.xml`, rules(build !== 'main'));
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:networkSecurityConfig'] = '@xml/network_security_config';
    return mod;
  });
};
