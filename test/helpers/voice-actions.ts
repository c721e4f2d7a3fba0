import { renderApp } from './render-app';
import { advanceTime, openDeepLink, pressButton } from './user-actions';
import { LOVED_ONE } from './voice';

const POLL_INTERVAL_MS = 100;

export function openLovedOnePage() {
  return openDeepLink(`loved-one/${LOVED_ONE.id}`);
}

/** Launches a Premium install on the page of `LOVED_ONE`. */
export async function renderLovedOnePage(options) {
  const services = await renderApp({ billingMode: 'premium', lovedOnes: [LOVED_ONE], ...options });
  await openLovedOnePage();
  return services;
}

export async function openRecorder() {
  await pressButton('Add a memory');
  await pressButton(/Record a voice note/);
}

/** Advances the clock by `durationSec` and runs only the recorder's last poll. */
export function advanceRecording(services, durationSec) {
  services.clock.advanceTime(durationSec * 1_000 - POLL_INTERVAL_MS);
  return advanceTime(services, POLL_INTERVAL_MS);
}

/** Launches the app with a take of `durationSec` in progress. */
export async function renderRecording(durationSec, options) {
  const services = await renderLovedOnePage(options);
  await openRecorder();
  await pressButton('Record');
  await advanceRecording(services, durationSec);
  return services;
}
