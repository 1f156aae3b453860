/**
 * Loads pdf-lib on first use. Its CommonJS build is named because Metro cannot run the ES build,
 * which imports tslib 1 through a wrapper that is written for Node.
 */
export function loadPdfLib(): Promise<typeof import('pdf-lib')> {
  return import('pdf-lib/cjs');
}
