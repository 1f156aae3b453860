export type HapticPattern = 'tick' | 'success' | 'warning' | 'error';

/** Best-effort output: implementations never throw. */
export interface Feedback {
  playHaptic(pattern: HapticPattern): void;
  /** Speaks `text` aloud, whether or not a screen reader is on. */
  speakText(text: string, languageTag: string): void;
}
