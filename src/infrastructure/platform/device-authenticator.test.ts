import {
  authenticateAsync,
  cancelAuthenticate,
  getEnrolledLevelAsync,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import { createDeviceAuthenticator } from './device-authenticator';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  authenticateAsync: jest.fn(async () => ({ success: true })),
  cancelAuthenticate: jest.fn(async () => {}),
  // Level 1 is a passcode without biometrics.
  getEnrolledLevelAsync: jest.fn(async () => 1),
}));

const { authenticateOwner } = createDeviceAuthenticator();

it('prompts with the passcode fallback on a phone without biometrics', async () => {
  expect(await authenticateOwner('Unlock')).toBe('success');
  expect(authenticateAsync).toHaveBeenCalledWith({ promptMessage: 'Unlock' });
});

it.each([
  ['user_cancel', 'cancel'],
  ['system_cancel', 'cancel'],
  ['app_cancel', 'cancel'],
  ['lockout', 'lockout'],
  ['not_enrolled', 'failure'],
  ['passcode_not_set', 'failure'],
  ['unknown: -1004', 'failure'],
])('maps the error %s to %s', async (error, expected) => {
  authenticateAsync.mockResolvedValueOnce({ success: false, error });

  expect(await authenticateOwner('Unlock')).toBe(expected);
});

it('reports no passcode at enrolled level 0', async () => {
  getEnrolledLevelAsync.mockResolvedValueOnce(0);

  expect(await authenticateOwner('Unlock')).toBe('no-passcode');
});

it.each(Object.entries({ getEnrolledLevelAsync, authenticateAsync }))(
  'reports a failure when %s rejects',
  async (_name, nativeFunction) => {
    nativeFunction.mockRejectedValueOnce(new Error('The current activity is no longer available'));

    expect(await authenticateOwner('Unlock')).toBe('failure');
  },
);

it('cancels an earlier prompt on Android only', async () => {
  await authenticateOwner('Unlock');

  expect(cancelAuthenticate).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});
