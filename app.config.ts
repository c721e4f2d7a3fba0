// Lets this file import TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { version } from './package.json';
import { COLORS } from './src/shared/theme/colors';

const APPLICATION_ID = 'app.rosemary.journal';

/** Both stores require a higher value for each upload. */
const BUILD_NUMBER = 1;

const FACE_ID_USAGE = 'Rosemary uses Face ID so that only you can open your journal.';
const MICROPHONE_USAGE =
  'Rosemary uses the microphone when you record a voice note. Recordings stay on this phone.';
const PHOTOS_USAGE =
  'Rosemary keeps a copy of the photos you choose for a memorial. They stay on this phone.';

/** Permissions that the Expo template or a library declares and the app never uses. */
const BLOCKED_ANDROID_PERMISSIONS = [
  // The system photo and document pickers need no storage permission.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // Reminders are ordinary notifications on inexact triggers.
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.USE_FULL_SCREEN_INTENT',
  'android.permission.FOREGROUND_SERVICE_DATA_SYNC',
  // Never add DETECT_SCREEN_CAPTURE: without it, expo-screen-capture throws at launch on Android 14+.
];

/** Apple's required-reason API categories that the app and its libraries call. */
const REQUIRED_REASON_APIS = {
  // File metadata inside the app container, and of files that the user picks.
  FileTimestamp: ['C617.1', '3B52.1'],
  // Checking for free space before a write.
  DiskSpace: ['E174.1'],
  // Measuring elapsed time: timers and the lock timeout.
  SystemBootTime: ['35F9.1'],
  // The app's own defaults, and the App Group defaults that the widget reads.
  UserDefaults: ['CA92.1', '1C8F.1'],
};

const ANDROID_WIDGETS: WithAndroidWidgetsParams = {
  fonts: [
    './node_modules/@expo-google-fonts/dm-mono/400Regular/DMMono_400Regular.ttf',
    './node_modules/@expo-google-fonts/newsreader/400Regular/Newsreader_400Regular.ttf',
  ],
  widgets: [
    {
      name: 'PromptWidget',
      label: 'Today’s prompt',
      description: 'The day’s prompt, and never anything you write.',
      previewImage: './assets/widget-preview.png',
      // The smallest size at which the longest prompt stays legible.
      minWidth: '180dp',
      minHeight: '80dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      // Android's minimum. There is no midnight event, so the prompt changes at the next update.
      updatePeriodMillis: 1_800_000,
    },
  ],
};

const config: ExpoConfig = {
  name: 'Rosemary',
  slug: 'rosemary',
  scheme: 'rosemary',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  updates: { enabled: false },
  icon: './assets/icons/icon.png',
  ios: {
    icon: {
      light: './assets/icons/icon.png',
      dark: './assets/icons/icon-dark.png',
      tinted: './assets/icons/icon-tinted.png',
    },
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: process.env.APPLE_TEAM_ID,
    // The widget extension inherits the App Group, whose defaults hold the prompts.
    entitlements: { 'com.apple.security.application-groups': [`group.${APPLICATION_ID}`] },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_REASON_APIS).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-icon.png',
      monochromeImage: './assets/icons/adaptive-icon-monochrome.png',
      backgroundColor: COLORS.light.accent,
    },
    allowBackup: false,
    permissions: ['android.permission.POST_NOTIFICATIONS', 'com.android.vending.BILLING'],
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash-light.png',
        imageWidth: 180,
        backgroundColor: COLORS.light.background,
        dark: { image: './assets/icons/splash-dark.png', backgroundColor: COLORS.dark.background },
      },
    ],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_USAGE }],
    ['expo-audio', { microphonePermission: MICROPHONE_USAGE, enableBackgroundPlayback: false }],
    [
      'expo-image-picker',
      {
        photosPermission: PHOTOS_USAGE,
        cameraPermission: false,
        // `false` would block RECORD_AUDIO for the whole app.
        microphonePermission: MICROPHONE_USAGE,
      },
    ],
    [
      'expo-build-properties',
      // Notifee's Android core is in no public Maven repository, only in its npm package.
      { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
    ],
    '@bacons/apple-targets',
    ['react-native-android-widget', ANDROID_WIDGETS],
    './plugins/with-android-backup-rules.ts',
    './plugins/with-notification-icon.ts',
  ],
};

export default config;
