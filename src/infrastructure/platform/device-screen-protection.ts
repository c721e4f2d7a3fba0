import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenProtection } from './screen-protection';

const MAX_BLUR_INTENSITY = 1;

export function createDeviceScreenProtection(): ScreenProtection {
  if (Platform.OS === 'android') {
    // FLAG_SECURE blanks Recents, and also blocks screenshots and casting.
    return {
      enableProtection: () => preventScreenCaptureAsync(),
      disableProtection: () => allowScreenCaptureAsync(),
    };
  }
  // On iOS, preventScreenCaptureAsync reparents the window's layer and can leave it black.
  return {
    enableProtection: () => enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
    disableProtection: () => disableAppSwitcherProtectionAsync(),
  };
}
