const SAMPLE_RATE_HZ = 8_000;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTES = 44;
const PEAK_AMPLITUDE = 7_000;
const NOTE_DURATION_SEC = 1;
const MELODY_HZ = [392, 440, 523.25, 440, 392, 329.63, 293.66, 329.63];

/** Returns a value from -1 to 1: a sine with a short attack and a decay to silence. */
function computeSample(timeSec: number): number {
  const frequencyHz = MELODY_HZ[Math.floor(timeSec / NOTE_DURATION_SEC) % MELODY_HZ.length] ?? 0;
  const noteProgress = (timeSec / NOTE_DURATION_SEC) % 1;
  const envelope = Math.min(1, noteProgress * 30) * (1 - noteProgress) ** 2;
  return envelope * Math.sin(2 * Math.PI * frequencyHz * timeSec);
}

/** Generates a slow, quiet melody as a 16-bit mono WAV file. */
export function createSampleAudio(durationSec: number): Blob {
  const samples = Int16Array.from(
    { length: durationSec * SAMPLE_RATE_HZ },
    (_, index) => PEAK_AMPLITUDE * computeSample(index / SAMPLE_RATE_HZ),
  );
  return new Blob(
    [
      'RIFF',
      Uint32Array.of(WAV_HEADER_BYTES - 8 + samples.byteLength),
      'WAVEfmt ',
      Uint32Array.of(16), // Format chunk size
      Uint16Array.of(1, 1), // PCM, one channel
      Uint32Array.of(SAMPLE_RATE_HZ, SAMPLE_RATE_HZ * BYTES_PER_SAMPLE),
      Uint16Array.of(BYTES_PER_SAMPLE, BYTES_PER_SAMPLE * 8),
      'data',
      Uint32Array.of(samples.byteLength),
      samples,
    ],
    { type: 'audio/wav' },
  );
}
