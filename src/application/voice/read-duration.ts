import type { Runtime } from '@/application/runtime/runtime';

/** Returns null for an unknown duration. Rejects with `UnplayableAudio` if `uri` does not load. */
export async function readDurationSec(runtime: Runtime, uri: string): Promise<number | null> {
  const playback = await runtime.audioPlayer.loadFile(runtime.fileSystem.getLoadableUri(uri));
  const { durationSec } = playback;
  playback.releasePlayback();
  return durationSec === null ? null : Math.max(1, Math.round(durationSec));
}
