export interface DeviceInfo {
  platform: 'ios' | 'android';
  isTablet: boolean;
  /** BCP 47 tags in the holder's order of preference. */
  languageTags: string[];
  appVersion: string;
  buildDate: Date;
}

export interface Device {
  getInfo(): DeviceInfo;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
}
