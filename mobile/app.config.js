const PAGE_DAY = '#FAF7F2';
const PAGE_NIGHT = '#1C1815';

const { EXPO_PUBLIC_SHOP_NAME, APP_ID = 'com.example.yarnshop', APP_SCHEME = 'yarnshop' } = process.env;

module.exports = {
  name: EXPO_PUBLIC_SHOP_NAME || 'Heddle & Hank',
  slug: 'yarn-shop',
  version: require('./package.json').version,
  scheme: APP_SCHEME,
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/images/adaptive-icon.png', backgroundColor: PAGE_DAY },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/images/favicon.png', lang: 'en' },
  plugins: [
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 180,
        backgroundColor: PAGE_DAY,
        dark: { backgroundColor: PAGE_NIGHT },
      },
    ],
  ],
  experiments: { baseUrl: process.env.WEB_BASE_PATH },
};
