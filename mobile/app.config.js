// Extends app.json, which holds what the development entry point shares.
const colors = require('./src/theme/colors.json');

const APPLICATION_ID = 'com.pinekey.app';

/** Returns an environment variable's http(s) URL without a trailing slash, if it is set. */
function readUrl(variableName) {
  const value = process.env[variableName]?.trim();
  if (value && !(/^https?:\/\//.test(value) && URL.canParse(value))) {
    throw new Error(`${variableName}=${value} is not a URL that starts with https:// or http://`);
  }
  return value ? value.replace(/\/+$/, '') : undefined;
}

function readApiUrl() {
  const apiUrl = readUrl('EXPO_PUBLIC_API_URL');
  if (!apiUrl && (process.env.NODE_ENV === 'production' || process.env.EAS_BUILD)) {
    throw new Error(
      'EXPO_PUBLIC_API_URL is not set. A production build needs the URL of the Pinekey server, ' +
        'such as EXPO_PUBLIC_API_URL=https://api.example.com',
    );
  }
  return apiUrl;
}

const buildAppLinkFilter = (host) => ({
  action: 'VIEW',
  autoVerify: true,
  data: [{ scheme: 'https', host }],
  category: ['BROWSABLE', 'DEFAULT'],
});

const buildPlugins = (androidGoogleMapsApiKey) => [
  'expo-apple-authentication',
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-image-picker',
    {
      photosPermission:
        'Pinekey uses the photos you choose for your property, profile or insurance certificate.',
      cameraPermission: false,
      microphonePermission: false,
    },
  ],
  ['expo-notifications', { icon: './assets/notification-icon.png', color: colors.light.brand }],
  [
    'expo-splash-screen',
    {
      image: './assets/splash-icon.png',
      imageWidth: 120,
      backgroundColor: colors.light.background,
      dark: { backgroundColor: colors.dark.background },
    },
  ],
  ['react-native-maps', { androidGoogleMapsApiKey }],
];

module.exports = ({ config }) => {
  const webUrl = readUrl('EXPO_PUBLIC_WEB_URL');
  // Both platforms verify a link domain over HTTPS only.
  const linkHosts = webUrl?.startsWith('https://') ? [new URL(webUrl).hostname] : [];
  const { APPLE_SIGN_IN_ENABLED, GOOGLE_MAPS_API_KEY, GOOGLE_WEB_CLIENT_ID } = process.env;

  return {
    ...config,
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: APPLICATION_ID,
      usesAppleSignIn: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
      associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        backgroundColor: colors.light.brand,
      },
      intentFilters: linkHosts.map(buildAppLinkFilter),
      // Without it, Android 12 and later may deliver a reminder late.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      // The project template and libraries declare these for features that the app does not use.
      blockedPermissions: [
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
      ],
    },
    web: { favicon: './assets/favicon.png', output: 'single' },
    plugins: buildPlugins(GOOGLE_MAPS_API_KEY),
    extra: {
      ...config.extra,
      apiUrl: readApiUrl(),
      webUrl,
      hasAppleSignIn: APPLE_SIGN_IN_ENABLED === 'true',
      googleWebClientId: GOOGLE_WEB_CLIENT_ID,
      hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY),
    },
  };
};
