// The Expo app configuration. API_URL is the address of the Underlid server that the build uses.
const BRAND_COLOR = '#006EE6';
const CAMERA_PERMISSION = 'Underlid uses the camera to scan box labels and to photograph what is inside.';

// Both stores require a higher number for each upload.
const BUILD_NUMBER = 1;

export default {
  name: 'Underlid',
  slug: 'underlid',
  version: '1.0.0',
  scheme: 'app-box',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'app.underlid',
    buildNumber: String(BUILD_NUMBER),
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription:
        'Underlid syncs your boxes with a server that may be on your home network.',
    },
  },
  android: {
    package: 'app.underlid',
    versionCode: BUILD_NUMBER,
    // A restored backup would hold the session token, and replay a stale queue over newer edits.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: './assets/logo.png',
      monochromeImage: './assets/logo.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-apple-authentication',
    // iOS terminates an app at launch that was built with Xcode 27 and has no scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-camera',
      { cameraPermission: CAMERA_PERMISSION, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION,
        photosPermission: 'Underlid lets you choose photos of your boxes and their labels.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 240,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: '#000000' },
      },
    ],
    './plugins/withApiUrlValidation.cjs',
    './plugins/withAsyncStorageSize.cjs',
  ],
  extra: { apiUrl: process.env.API_URL },
};
