import { version } from '../../package.json';
import type { DeviceInfo } from '../../src/services/DeviceInfo';

export class FakeDeviceInfo implements DeviceInfo {
  readonly applicationId = 'app.dorong';
  readonly appVersion = version;
  readonly buildNumber = '1';
  readonly deviceModel = 'Google Pixel 8';
  readonly androidVersion = '15';
  languageCode: string | null = 'en';

  getLanguageCode(): string | null {
    return this.languageCode;
  }
}
