const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A release has its settings written into the code, so what was cached under others must not be used.
if (process.env.NODE_ENV === 'production')
  config.cacheVersion = JSON.stringify(
    Object.entries(process.env)
      .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
      .sort(),
  );

// The form resolver requires react-hook-form while the app imports it, which would bundle both of its builds.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    name === 'react-hook-form' ? { ...context, isESMImport: false } : context,
    name,
    platform,
  );

// Plain React Native's settings, not Expo's: the bytecode is smaller, and a module runs when first used.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: true },
});

module.exports = config;
