// Expo compiles this file alone, so the contract's TypeScript needs a loader.
import 'tsx/cjs';
import { existsSync } from 'node:fs';
import type { ExpoConfig } from 'expo/config';
import { APP_ID, APP_NAME, APP_SCHEME, LINK_PATHS } from './contract/links';
import colors from './utils/colors.json';
import { version } from './package.json';

const EXPO_PUBLIC_API_URL = process.env.EXPO_PUBLIC_API_URL;
const ANDROID_MAPS_API_KEY = process.env.ANDROID_MAPS_API_KEY;

// Phones open only https links in an app.
const linkHost = EXPO_PUBLIC_API_URL?.startsWith('https:')
  ? new URL(EXPO_PUBLIC_API_URL).hostname
  : undefined;

const ifPresent = (file: string): string | undefined => (existsSync(file) ? file : undefined);
const iosFirebaseFile = ifPresent('./GoogleService-Info.plist');
const androidFirebaseFile = ifPresent('./google-services.json');

// Firebase's plugins abort a build that lacks their files.
const firebasePlugins =
  iosFirebaseFile && androidFirebaseFile
    ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics']
    : [];

const cameraPermission = `${APP_NAME} uses the camera to scan a supporter's coupon.`;

const config: ExpoConfig = {
  name: APP_NAME,
  slug: APP_SCHEME,
  scheme: APP_SCHEME,
  version,
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: colors.surface,
  ios: {
    bundleIdentifier: APP_ID,
    googleServicesFile: iosFirebaseFile,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
  },
  android: {
    package: APP_ID,
    googleServicesFile: androidFirebaseFile,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: colors.accent.DEFAULT },
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: Object.values(LINK_PATHS).map((path) => ({
              scheme: 'https',
              host: linkHost,
              pathPrefix: `/${path.replace(':id', '')}`,
            })),
          },
        ]
      : [],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  extra: { hasAndroidMapsKey: Boolean(ANDROID_MAPS_API_KEY) },
  plugins: [
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        photosPermission: `${APP_NAME} adds the photos that you pick to your profile.`,
        cameraPermission,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: `${APP_NAME} uses your location to show who serves your area.`,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: ANDROID_MAPS_API_KEY }],
    '@react-native-community/datetimepicker',
    ...firebasePlugins,
  ],
};

export default config;
