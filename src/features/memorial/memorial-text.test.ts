import { formatLifeDates, formatRemovalMessage } from './memorial-text';

describe('formatLifeDates', () => {
  it.each([
    ['1951-03-04', '2026-10-18', 'year', '1951 – 2026'],
    ['2026-10-18', '2026-10-18', 'day', 'October 18, 2026'],
    ['1951-03-04', null, 'year', 'Born 1951'],
    [null, '2026-10-18', 'day', 'Died October 18, 2026'],
    [null, null, 'day', ''],
  ])('formats %s and %s by %s as "%s"', (birthDate, deathDate, precision, expectedText) => {
    expect(formatLifeDates({ birthDate, deathDate }, precision)).toBe(expectedText);
  });
});

describe('formatRemovalMessage', () => {
  const EMPTY_CONTENTS = {
    photo: 0,
    voice: 0,
    text: 0,
    albumCount: 0,
    unsavedCount: 0,
    hasCoverPhoto: false,
  };

  it.each([
    [{}, 'There are no memories on it.'],
    [{ voice: 1 }, 'deletes 1 voice note, and'],
    [
      { text: 2, unsavedCount: 1, hasCoverPhoto: true },
      'deletes 2 written memories, 1 unsaved memory and the cover photo,',
    ],
  ])('describes %j', (contents, expectedText) => {
    expect(formatRemovalMessage({ ...EMPTY_CONTENTS, ...contents })).toContain(expectedText);
  });
});
