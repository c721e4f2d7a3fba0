function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns for example "0:42" or "1:02:03". */
export function formatDuration(durationSec: number): string {
  const hours = Math.floor(durationSec / 3_600);
  const minutes = Math.floor(durationSec / 60) % 60;
  const seconds = padTwoDigits(Math.floor(durationSec) % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
