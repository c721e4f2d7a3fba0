import { getErrorCode } from './app-error';

describe('getErrorCode', () => {
  it.each([
    ['AsyncStorage on Android', 'database or disk is full (code 13 SQLITE_FULL)'],
    [
      'AsyncStorage on iOS, in any language',
      'Failed to write value.Error Domain=NSCocoaErrorDomain Code=640 "Das Volume ist voll."',
    ],
    ['expo-sqlite', 'Error code 13: database or disk is full'],
  ])('recognizes full storage from %s', (_source, message) => {
    expect(getErrorCode(new Error(message))).toBe('StorageFull');
  });

  it('does not take a denied write for full storage', () => {
    const error = new Error('Failed to write value.Error Domain=NSCocoaErrorDomain Code=513');

    expect(getErrorCode(error)).toBe('Unknown');
  });
});
