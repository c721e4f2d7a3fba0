export const MAX_AUDIO_FILE_MB = 200;
export const AUDIO_HEADER_BYTE_COUNT = 36;

/** `signature` matches a file's header decoded as Latin-1. The first match wins. */
const AUDIO_FORMATS = [
  { extension: '3gp', mimeType: 'audio/3gpp', signature: /^.{4}ftyp3g/s },
  { extension: 'm4a', mimeType: 'audio/mp4', signature: /^.{4}ftyp/s },
  { extension: 'wav', mimeType: 'audio/wav', signature: /^RIFF.{4}WAVE/s },
  { extension: 'amr', mimeType: 'audio/amr', signature: /^#!AMR/ },
  { extension: 'opus', mimeType: 'audio/ogg', signature: /^OggS.{24}OpusHead/s },
  { extension: 'ogg', mimeType: 'audio/ogg', signature: /^OggS/ },
  { extension: 'flac', mimeType: 'audio/flac', signature: /^fLaC/ },
  { extension: 'caf', mimeType: 'audio/x-caf', signature: /^caff/ },
  { extension: 'aiff', mimeType: 'audio/aiff', signature: /^FORM.{4}AIF[FC]/s },
  { extension: 'webm', mimeType: 'audio/webm', signature: /^\x1aE\xdf\xa3/ },
  { extension: 'aac', mimeType: 'audio/aac', signature: /^\xff[\xf0\xf1\xf8\xf9]/ },
  { extension: 'mp3', mimeType: 'audio/mpeg', signature: /^(ID3|\xff[\xe2\xe3\xf2\xf3\xfa\xfb])/ },
];

/** The formats other than MP3 that can start with an ID3 tag, which hides their signature. */
const ID3_TAGGED_EXTENSIONS = ['aac', 'flac'];

/** Returns the extension of the format in `header`, or `namedExtension` if it identifies none. */
export function detectAudioExtension(header: Uint8Array, namedExtension: string): string {
  const headerText = String.fromCharCode(...header);
  if (headerText.startsWith('ID3') && ID3_TAGGED_EXTENSIONS.includes(namedExtension)) {
    return namedExtension;
  }
  const format = AUDIO_FORMATS.find(({ signature }) => signature.test(headerText));
  return format?.extension ?? namedExtension;
}

export function getAudioMimeType(extension: string): string {
  return AUDIO_FORMATS.find((format) => format.extension === extension)?.mimeType ?? 'audio/*';
}
