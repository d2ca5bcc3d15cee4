const { readFileSync } = require('node:fs');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// Metro would otherwise keep what an earlier release's Babel settings made.
config.cacheVersion = readFileSync(require.resolve('./babel.config.js'), 'utf8');

/** Set by scripts/buildWeb.ts. */
const CONTRACT_BUNDLE = process.env.CONTRACT_BUNDLE;

config.resolver.resolveRequest = (context, name, platform) => {
  const isImportedBy = (library) => context.originModulePath.includes(library);
  if (CONTRACT_BUNDLE && name === '@muster/contract') return { type: 'sourceFile', filePath: CONTRACT_BUNDLE };
  // Toastify's ten icon fonts are optional, and only for its stock toasts, so it is built as if they were not installed.
  if (isImportedBy('toastify-react-native') && name.startsWith('react-native-vector-icons/'))
    throw new Error(`${name} is left out`);
  // Expo Router's symbols take only `useFonts` from this index, which would bring 17 MB of fonts. expo-font has that hook.
  if (isImportedBy('expo-symbols') && name === '@expo-google-fonts/material-symbols')
    return context.resolveRequest(context, 'expo-font', platform);
  return context.resolveRequest(context, name, platform);
};

module.exports = withNativeWind(config, { input: './theme/global.css', inlineRem: 16 });
