import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Barrel Racing Record',
  slug: 'barrel-racing-record',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  android: {
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#2563eb' },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 120,
        backgroundColor: '#f8fafc',
        dark: { backgroundColor: '#0f172a' },
      },
    ],
  ],
  experiments: { baseUrl: '/app' },
};

export default config;
