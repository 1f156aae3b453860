export interface ScreenProtection {
  /** Blocks screenshots and recordings until `allowCapture` is called with every `key` in use. */
  blockCapture(key: string): Promise<void>;
  allowCapture(key: string): Promise<void>;
  /** Hides the app's content in the app switcher. On Android this also blocks screenshots. */
  setAppSwitcherHidden(isHidden: boolean): Promise<void>;
}
