import { getCurrentDate, getCurrentTimestamp } from './clock';
import { createDeviceClock } from './device-clock';

const mockNativeClock = { getMonotonicMs: jest.fn(), getUtcOffsetMinutes: jest.fn() };

jest.mock('expo', () => ({
  requireNativeModule: (name) => ({ DeviceClock: mockNativeClock })[name],
}));

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-03-15T12:00:00.000Z') }));
afterEach(() => jest.useRealTimers());

it('reads the system time', () => {
  expect(getCurrentTimestamp(createDeviceClock())).toBe('2027-03-15T12:00:00.000Z');
});

it('reads the monotonic counter from the native module', () => {
  mockNativeClock.getMonotonicMs.mockReturnValue(120_000);

  expect(createDeviceClock().getMonotonicMs()).toBe(120_000);
});

it('requests the UTC offset at the given instant', () => {
  createDeviceClock().getUtcOffsetMinutes(1_800_000_000_000);

  expect(mockNativeClock.getUtcOffsetMinutes).toHaveBeenCalledWith(1_800_000_000_000);
});

it('follows a time zone change without a restart', () => {
  const clock = createDeviceClock();
  mockNativeClock.getUtcOffsetMinutes.mockReturnValueOnce(780).mockReturnValueOnce(-420);

  expect([getCurrentDate(clock), getCurrentDate(clock)]).toEqual(['2027-03-16', '2027-03-15']);
});
