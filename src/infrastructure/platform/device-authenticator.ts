import {
  authenticateAsync,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import type { AuthenticationResult, Authenticator } from './authenticator';

/** No error code maps to `no-passcode`: only the enrolled level may bypass the lock. */
const RESULTS_BY_ERROR_CODE: Record<string, AuthenticationResult> = {
  app_cancel: 'cancel',
  system_cancel: 'cancel',
  user_cancel: 'cancel',
  lockout: 'lockout',
};

async function authenticateOwner(promptMessage: string): Promise<AuthenticationResult> {
  try {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'no-passcode';
    // An interrupted prompt can leave the Android module busy, and it then refuses every call.
    if (Platform.OS === 'android') await cancelAuthenticate();
    // With disableDeviceFallback unset, the prompt also accepts the passcode.
    const result = await authenticateAsync({ promptMessage });
    return result.success ? 'success' : (RESULTS_BY_ERROR_CODE[result.error] ?? 'failure');
  } catch {
    return 'failure';
  }
}

export function createDeviceAuthenticator(): Authenticator {
  return { authenticateOwner };
}
