export interface TrustStore {}
