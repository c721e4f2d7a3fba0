import { useKeepAwake } from 'expo-keep-awake';

/** Disables auto-lock while mounted, for a task that continues without touches. */
export function ScreenWakeLock(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
