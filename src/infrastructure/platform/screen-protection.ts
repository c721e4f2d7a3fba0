/** The system's own hiding of the app in the app switcher. */
export interface ScreenProtection {
  enableProtection(): Promise<void>;
  disableProtection(): Promise<void>;
}
