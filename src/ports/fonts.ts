export interface Fonts {}
