import { useKeepAwake } from 'expo-keep-awake';

/** Disables auto-lock while mounted, which would otherwise end a recording or a playback. */
export function ScreenWakeLock(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
