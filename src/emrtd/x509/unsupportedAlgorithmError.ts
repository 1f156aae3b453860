/** Well-formed data that needs an algorithm, curve or key size which the app does not implement. */
export class UnsupportedAlgorithmError extends Error {
  constructor(algorithm: string) {
    super(`Unsupported ${algorithm}`);
    this.name = 'UnsupportedAlgorithmError';
  }
}
