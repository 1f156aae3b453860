export interface TextDetector {}
