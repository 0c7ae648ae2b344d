import { applicationId, nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import { getLocales } from 'expo-localization';
import { Platform, type PlatformAndroidStatic } from 'react-native';
import type { DeviceInfo } from '../services/DeviceInfo';

const { Manufacturer, Model, Release } = (Platform as PlatformAndroidStatic).constants;

// expo-application's values are null only on the web.
export const deviceInfo: DeviceInfo = {
  applicationId: applicationId ?? '',
  appVersion: nativeApplicationVersion ?? '',
  buildNumber: nativeBuildVersion ?? '',
  deviceModel: `${Manufacturer} ${Model}`,
  androidVersion: Release,
  getLanguageCode: () => getLocales()[0].languageCode,
};
