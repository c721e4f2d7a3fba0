import { detectAudioExtension, getAudioMimeType } from './audio-format';

describe('detectAudioExtension', () => {
  it.each([
    ['m4a', '\0\0\0\x1cftypM4A '],
    ['3gp', '\0\0\0\x18ftyp3gp4'],
    ['wav', 'RIFF\n\x01\0\0WAVEfmt '],
    ['amr', '#!AMR-WB\n'],
    ['opus', `OggS${'\0'.repeat(24)}OpusHead`],
    ['ogg', `OggS${'\0'.repeat(24)}\x01vorbis`],
    ['aac', '\xff\xf1\x50\x80'],
    ['mp3', '\xff\xfb\x90\x64'],
    ['mp3', 'ID3\x04\0'],
  ])('recognizes %s by its content', (expectedExtension, header) => {
    expect(detectAudioExtension(Buffer.from(header, 'latin1'), 'bin')).toBe(expectedExtension);
  });

  it.each([
    ['an unknown header', '\0\0\0\0', 'wma'],
    ['AAC behind an ID3 tag', 'ID3\x04\0', 'aac'],
  ])('keeps the named extension for %s', (_description, header, extension) => {
    expect(detectAudioExtension(Buffer.from(header, 'latin1'), extension)).toBe(extension);
  });
});

describe('getAudioMimeType', () => {
  it.each([
    ['m4a', 'audio/mp4'],
    ['bin', 'audio/*'],
  ])('maps %s to %s', (extension, expectedMimeType) => {
    expect(getAudioMimeType(extension)).toBe(expectedMimeType);
  });
});
