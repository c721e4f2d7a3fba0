export type AuthenticationResult = 'success' | 'cancel' | 'lockout' | 'no-passcode' | 'failure';

/** The phone's own face, fingerprint and passcode check. */
export interface Authenticator {
  /** Shows the system prompt with `promptMessage`. Never rejects. */
  authenticateOwner(promptMessage: string): Promise<AuthenticationResult>;
}
