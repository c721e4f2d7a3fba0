import { Platform } from 'react-native';

import { createDeviceScreenProtection } from './device-screen-protection';

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

function listNativeCalls() {
  return Object.entries(jest.requireMock('expo-screen-capture')).flatMap(([name, { mock }]) =>
    mock.calls.map((args) => [name, ...args]),
  );
}

it('sets FLAG_SECURE on Android and the strongest blur on iOS', async () => {
  await createDeviceScreenProtection().enableProtection();

  expect(listNativeCalls()).toEqual([
    Platform.select({
      android: ['preventScreenCaptureAsync'],
      ios: ['enableAppSwitcherProtectionAsync', 1],
    }),
  ]);
});

it('removes the protection of its platform', async () => {
  await createDeviceScreenProtection().disableProtection();

  expect(listNativeCalls()).toEqual([
    Platform.select({
      android: ['allowScreenCaptureAsync'],
      ios: ['disableAppSwitcherProtectionAsync'],
    }),
  ]);
});
