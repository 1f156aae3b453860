export interface SecureStorage {}
