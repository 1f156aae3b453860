const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export const linkLimits = {
  maxByteCount: 8 * KILOBYTE,
  maxCallbackUrlLength: 2048,
  maxNameLength: 200,
  maxRequestIdLength: 128,
  minNonceLength: 16,
  maxNonceLength: 64,
  minAge: 1,
  maxAge: 130,
} as const;

export const deliveryLimits = {
  attemptTimeoutMs: 15_000,
  retryDelaysMs: [2000, 4000, 8000],
  maxQueuedAnswerCount: 20,
} as const;

export const chipLimits = {
  maxPortraitFileByteCount: 256 * KILOBYTE,
  maxFileByteCount: 64 * KILOBYTE,
  maxTlvDepth: 32,
  maxPortraitPixelCount: 16_000_000,
} as const;

export const selfieLimits = {
  minMatchScore: 0.8,
  maxAttemptCount: 3,
} as const;

export const coverLimits = {
  maxPhotoByteCount: 100 * MEGABYTE,
  maxPhotoPixelCount: 250_000_000,
  maxImportedSideLength: 4096,
  maxRegionCountPerSide: 200,
  maxWatermarkLength: 60,
} as const;

/** Chip data and source images are dropped from memory after this long in the background. */
export const BACKGROUND_RETENTION_MS = 5 * 60_000;
