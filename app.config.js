const { version } = require('./package.json');
const englishStrings = require('./src/assets/locales/en.json');

const APP_ID = 'app.parafa.mobile';
const IMAGE_DIRECTORY = './src/assets/images';
/** Native resources cannot read `src/theme/colors.js`, so these repeat its values. */
const COLORS = { brandNavy: '#0D2137', lightBackground: '#F5F3EE', darkBackground: '#0A0F1E' };

module.exports = {
  name: 'Parafa',
  slug: 'parafa',
  version,
  scheme: APP_ID,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${IMAGE_DIRECTORY}/icon.png`,
  locales: { en: './src/assets/locales/en.json', pl: './src/assets/locales/pl.json' },
  extra: { apiBaseUrl: process.env.PARAFA_API_URL },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...englishStrings.ios, CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    // A restored queue would share its device id with the phone that it came from.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${IMAGE_DIRECTORY}/adaptive-icon.png`,
      monochromeImage: `${IMAGE_DIRECTORY}/monochrome-icon.png`,
      backgroundColor: COLORS.brandNavy,
    },
    // Expo's template and the libraries' manifests declare these, and no feature uses them.
    blockedPermissions: [
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-camera',
      { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-localization', { supportedLocales: ['en', 'pl'] }],
    [
      'expo-splash-screen',
      {
        image: `${IMAGE_DIRECTORY}/splash-icon.png`,
        imageWidth: 112,
        backgroundColor: COLORS.lightBackground,
        dark: {
          image: `${IMAGE_DIRECTORY}/splash-icon.png`,
          backgroundColor: COLORS.darkBackground,
        },
      },
    ],
    ['./plugins/withAsyncStorageSize', { sizeMegabytes: 200 }],
  ],
};
