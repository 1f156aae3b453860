export interface MrzScanner {}
