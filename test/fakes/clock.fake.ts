import type { Clock } from '@/infrastructure/platform/clock';

export class FakeClock implements Clock {
  epochMs: number;
  monotonicMs = 0;

  constructor(
    timestamp = '2027-03-15T12:00:00.000Z',
    public timeZone = 'UTC',
  ) {
    this.epochMs = Date.parse(timestamp);
  }

  /** Sets the wall clock only, as a manual clock change does. */
  setTime(timestamp: string) {
    this.epochMs = Date.parse(timestamp);
  }

  advanceTime(durationMs: number) {
    this.epochMs += durationMs;
    this.monotonicMs += durationMs;
  }

  getEpochMs() {
    return this.epochMs;
  }

  getMonotonicMs() {
    return this.monotonicMs;
  }

  getUtcOffsetMinutes(epochMs: number) {
    // The Swedish locale formats as "YYYY-MM-DD HH:mm:ss".
    const localTime = new Date(epochMs).toLocaleString('sv', { timeZone: this.timeZone });
    return Math.round((Date.parse(`${localTime}Z`) - epochMs) / 60_000);
  }
}
