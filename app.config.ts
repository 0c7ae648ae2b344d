import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';
import { version } from './package.json';

const FONT_NAMES = [
  'Newsreader-Regular',
  'Newsreader-Medium',
  'IBMPlexMono-Regular',
  'IBMPlexMono-Medium',
  'GowunBatang-Bold',
  'DorongIcons',
];

// Expo evaluates this file without the app's modules; a test compares these with src/theme.
const LIGHT_BACKGROUND = '#F4EFE5';
const DARK_BACKGROUND = '#0B2024';
const PRIMARY_COLOR = '#0F6167';

/** The text that Android shows outside the app, in the phone's language. */
const SYSTEM_STRINGS = {
  en: {
    app_name: 'Dorong',
    widget_balance_label: 'Dorong index',
    widget_balance_description:
      'Your index at a glance. Enlarge it for the reason and the last 24 hours.',
  },
  ko: {
    app_name: '도롱',
    widget_balance_label: '도롱 지수',
    widget_balance_description:
      '지수를 한눈에 확인해요. 크기를 키우면 이유와 최근 24시간도 보여요.',
  },
};

const widgetOptions: WithAndroidWidgetsParams = {
  widgets: [
    {
      name: 'Balance',
      label: '@string/widget_balance_label',
      description: SYSTEM_STRINGS.en.widget_balance_description,
      previewImage: './assets/images/widget-preview.png',
      minWidth: '110dp',
      minHeight: '40dp',
      targetCellWidth: 4,
      targetCellHeight: 1,
      resizeMode: 'horizontal|vertical',
    },
  ],
};

/** Maps 1.2.3 to 10203, so that a later version always has a higher code. */
function toVersionCode(versionName: string): number {
  if (!/^\d+\.\d{1,2}\.\d{1,2}$/.test(versionName)) {
    throw new Error(`version=${versionName} must be major.minor.patch, minor and patch under 100`);
  }
  return versionName.split('.').reduce((code, part) => code * 100 + Number(part), 0);
}

const config: ExpoConfig = {
  name: SYSTEM_STRINGS.en.app_name,
  slug: 'dorong',
  version,
  platforms: ['android'],
  scheme: 'dorong',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  primaryColor: PRIMARY_COLOR,
  locales: { ko: { android: SYSTEM_STRINGS.ko } },
  android: {
    package: 'app.dorong',
    versionCode: toVersionCode(version),
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
      backgroundColor: '#11565B',
    },
  },
  plugins: [
    // Mods run in reverse order, so Dorong's plugins come first in order to run last.
    './plugins/withBuildTypes.ts',
    './plugins/withDataExtractionRules.ts',
    './plugins/withMinimalManifest.ts',
    './plugins/withNightModeSync.ts',
    ['./plugins/withDefaultStrings.ts', SYSTEM_STRINGS.en],
    ['expo-build-properties', { android: { minSdkVersion: 29 } }],
    ['expo-dev-client', { addGeneratedScheme: false }],
    // The widget reads the same copies, so its plugin lists no fonts.
    ['expo-font', { fonts: FONT_NAMES.map((name) => `./assets/fonts/${name}.ttf`) }],
    // A phone set to a right-to-left language shows English, so its layout must not be mirrored.
    ['expo-localization', { supportsRTL: false }],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: PRIMARY_COLOR }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/images/splash-icon.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    ['expo-sqlite', { useSQLCipher: true }],
    ['react-native-android-widget', widgetOptions],
  ],
};

export default config;
