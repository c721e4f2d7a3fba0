import { renderApp } from './render-app';
import { pressButton, setAppState } from './user-actions';

export const LOCK_TITLE = 'Your journal is locked';

/** Launches with the lock on. By default the automatic prompt is canceled. */
export function renderLockedApp(options) {
  return renderApp({ settings: { lockEnabled: true }, unlockResult: 'cancel', ...options });
}

/** Launches with the lock on and unlocks. Later prompts are canceled. */
export async function renderUnlockedApp(options) {
  const services = await renderLockedApp({ unlockResult: 'success', ...options });
  services.authenticator.result = 'cancel';
  return services;
}

/** No timer runs in between, as in a suspended app. */
export async function backgroundApp({ clock }, durationMs) {
  await setAppState('background');
  clock.advanceTime(durationMs);
  await setAppState('active');
}

export function unlockApp({ authenticator }) {
  authenticator.result = 'success';
  return pressButton('Try again');
}
