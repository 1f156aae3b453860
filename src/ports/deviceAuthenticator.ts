export interface DeviceAuthenticator {}
