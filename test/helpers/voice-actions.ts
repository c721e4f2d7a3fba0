import { renderLovedOnePage } from './render-memorial';
import { advanceTime, pressButton } from './user-actions';

const POLL_INTERVAL_MS = 100;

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
