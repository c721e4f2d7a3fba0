import type { AuthenticationResult, Authenticator } from '@/infrastructure/platform/authenticator';

/** Answers every prompt with `result`. */
export class FakeAuthenticator implements Authenticator {
  promptCount = 0;

  constructor(public result: AuthenticationResult = 'success') {}

  async authenticateOwner(): Promise<AuthenticationResult> {
    this.promptCount += 1;
    return this.result;
  }
}
