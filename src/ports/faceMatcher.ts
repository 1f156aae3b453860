export interface FaceMatcher {}
