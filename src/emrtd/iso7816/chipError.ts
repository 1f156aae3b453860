import type { ChipReadFailure } from '../../ports/chipReader';

/** A protocol failure that ends the attempt. The message holds no keys or file contents. */
export class ChipError extends Error {
  constructor(
    readonly failure: ChipReadFailure,
    message: string,
  ) {
    super(message);
    this.name = 'ChipError';
  }
}

/** The secure session is over, but the tag is still connected: authenticate again and continue. */
export class SessionEndedError extends ChipError {
  constructor() {
    super('secure_channel_error', 'The chip ended secure messaging');
    this.name = 'SessionEndedError';
  }
}
