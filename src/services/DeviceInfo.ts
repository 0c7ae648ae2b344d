export interface DeviceInfo {
  readonly applicationId: string;
  readonly appVersion: string;
  readonly buildNumber: string;
  /** Manufacturer and model, such as "Google Pixel 8". */
  readonly deviceModel: string;
  readonly androidVersion: string;
  /** The ISO 639 code of the device's first language. */
  getLanguageCode(): string | null;
}
