import type { ExpoConfig } from 'expo/config';

import brandColors from './constants/brandColors.json';
import { version } from './package.json';

const APPLICATION_ID = 'app.dinkwell';

// The installed app opens https links to the hosted web build, such as invite links.
const webUrl = process.env.EXPO_PUBLIC_WEB_URL;
const linkHosts = webUrl ? [new URL(webUrl).hostname] : [];

const hasWatchApp = process.env.WATCH_APP !== 'off';

const config: ExpoConfig = {
  name: 'Dinkwell',
  slug: 'dinkwell',
  scheme: 'dinkwell',
  version,
  // The navigators keep every screen but the scoreboard in portrait.
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    intentFilters: [
      ...linkHosts.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: { scheme: 'https', host },
      })),
      // Google sign-in redirects to a scheme that equals the application id.
      { action: 'VIEW', category: ['BROWSABLE', 'DEFAULT'], data: { scheme: APPLICATION_ID } },
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: brandColors.light,
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-router',
    'expo-apple-authentication',
    'expo-asset',
    'expo-font',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    ...(hasWatchApp ? ['@bacons/apple-targets'] : []),
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Dinkwell uses your location to list leagues and tournaments near you.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 160,
        backgroundColor: brandColors.light,
        dark: { image: './assets/logo.png', backgroundColor: brandColors.dark },
      },
    ],
  ],
};

export default config;
