import { getFileExtension, appendUriPath } from './file-uri';

it('encodes each segment of a joined path', () => {
  expect(appendUriPath('file:///root', 'a b/50%?#.txt')).toBe('file:///root/a%20b/50%25%3F%23.txt');
});

it.each(['', '.', '../secret', 'a/../../secret', '/absolute'])('refuses to join %p', (path) => {
  expect(() => appendUriPath('file:///root', path)).toThrow(RangeError);
});

it.each([
  ['Voicemail 3.12.M4A', 'm4a'],
  ['file:///com.app/recording', 'bin'],
  ['Call from Dr. Lee', 'bin'],
])('reads the extension of %p as %p', (name, expected) => {
  expect(getFileExtension(name)).toBe(expected);
});
