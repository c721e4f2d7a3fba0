import { requireNativeModule } from 'expo';

import type { Clock } from './clock';

type DeviceClockModule = Pick<Clock, 'getMonotonicMs' | 'getUtcOffsetMinutes'>;

/**
 * Reads the UTC offset and the monotonic counter from modules/device-clock: Hermes caches the
 * time zone until the process exits, and `performance.now()` stops while the device sleeps.
 */
export function createDeviceClock(): Clock {
  const nativeClock = requireNativeModule<DeviceClockModule>('DeviceClock');
  return {
    getEpochMs: () => Date.now(),
    getMonotonicMs: () => nativeClock.getMonotonicMs(),
    getUtcOffsetMinutes: (epochMs) => nativeClock.getUtcOffsetMinutes(epochMs),
  };
}
