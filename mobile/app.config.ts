import type { ExpoConfig } from 'expo/config'

const appId = process.env.APP_ID ?? 'com.womenlearningjobs.app'

export default {
  name: 'Women Learning Jobs',
  slug: 'women-learning-jobs',
  version: '0.1.0',
  // Google sends her back to an address that starts with the app's id.
  scheme: appId,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: appId },
  android: {
    package: appId,
    // A backup would carry one phone's cache and offline allowance to another.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: '#047857',
    },
  },
  web: { output: 'single', favicon: './assets/splash.png' },
  experiments: { baseUrl: '/app' },
  plugins: [
    'expo-secure-store',
    'expo-localization',
    'expo-web-browser',
    'expo-video',
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose photos to add to your post.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-audio',
      { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false },
    ],
    ['expo-notifications', { icon: './assets/mark.png', color: '#047857' }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#09090B' },
      },
    ],
  ],
  extra: {
    apiUrl: process.env.API_URL,
    googleClientIds: {
      android: process.env.GOOGLE_ANDROID_CLIENT_ID,
      ios: process.env.GOOGLE_IOS_CLIENT_ID,
      web: process.env.GOOGLE_WEB_CLIENT_ID,
    },
  },
} satisfies ExpoConfig
