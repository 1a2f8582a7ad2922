import type { ExpoConfig } from 'expo/config';

const applicationId = 'app.indoorworkoutplanner';
const koreanAppName = '실내 운동 플래너';
const darkBackground = '#0B0D11';
const lightBackground = '#F4F5F7';

// Android names a font after its file, and iOS uses its PostScript name.
const textFontPaths = ['Regular', 'SemiBold', 'Bold'].map(
  (weight) => `./node_modules/pretendard/dist/public/static/Pretendard-${weight}.otf`,
);
const figureFontPath =
  './node_modules/@expo-google-fonts/barlow-condensed/600SemiBold/BarlowCondensed_600SemiBold.ttf';
const androidFigureFont = {
  fontFamily: 'BarlowCondensed-SemiBold',
  fontDefinitions: [{ path: figureFontPath, weight: 600 }],
};

const config: ExpoConfig = {
  name: 'Indoor Workout Planner',
  slug: 'indoor-workout-planner',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  // The navigator restricts every screen except the player to portrait.
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  locales: {
    ko: { ios: { CFBundleDisplayName: koreanAppName }, android: { app_name: koreanAppName } },
  },
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: applicationId,
    // The app has no sync, so the system backup is what moves data to a new phone.
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
      backgroundColor: darkBackground,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  experiments: { reactCompiler: true },
  plugins: [
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    // Without the UIScene life cycle, a build made with Xcode 27 crashes at launch on iOS 27.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-font',
      {
        fonts: textFontPaths,
        ios: { fonts: [figureFontPath] },
        android: { fonts: [androidFigureFont] },
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash-light.png',
        imageWidth: 160,
        backgroundColor: lightBackground,
        dark: { image: './assets/icons/splash-dark.png', backgroundColor: darkBackground },
      },
    ],
    './plugins/withActivityConfigChanges',
    './plugins/withOfflineRelease',
  ],
};

export default config;
