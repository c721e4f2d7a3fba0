import { AppError } from '@/domain/app-error';
import {
  type AudioRecorder,
  type Recording,
  SILENCE_DB,
} from '@/infrastructure/audio/audio-recorder';
import { createStagingFileUri } from '@/infrastructure/files/temporary-files';

import type { BrowserFileSystem } from './browser-file-system';

function readPeakLevelDb(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return Math.max(SILENCE_DB, 20 * Math.log10(Math.max(...samples.map(Math.abs))));
}

function recordStream(stream: MediaStream, fileSystem: BrowserFileSystem): Recording {
  const audioContext = new AudioContext();
  const analyser = new AnalyserNode(audioContext, { fftSize: 4_096 });
  audioContext.createMediaStreamSource(stream).connect(analyser);
  const recorder = new MediaRecorder(stream, { mimeType: 'audio/webm' });
  recorder.start();

  let durationAtPauseMs = 0;
  let resumedAtMs = performance.now();
  const isRecording = (): boolean => recorder.state === 'recording';
  const getDurationMs = (): number =>
    durationAtPauseMs + (isRecording() ? performance.now() - resumedAtMs : 0);

  return {
    getStatus: () => ({
      state: isRecording() ? 'recording' : 'paused',
      durationMs: getDurationMs(),
      levelDb: readPeakLevelDb(analyser),
    }),
    pauseRecording() {
      durationAtPauseMs = getDurationMs();
      recorder.pause();
    },
    resumeRecording() {
      resumedAtMs = performance.now();
      recorder.resume();
    },
    async stopRecording() {
      const durationMs = getDurationMs();
      const { data } = await new Promise<BlobEvent>((resolve) => {
        recorder.ondataavailable = resolve;
        recorder.stop();
      });
      for (const track of stream.getTracks()) track.stop();
      await audioContext.close();
      const uri = await createStagingFileUri(fileSystem, 'webm');
      await fileSystem.writeBlob(uri, data);
      return { uri, durationMs };
    },
  };
}

/** Records the browser's microphone as WebM. */
export function createBrowserAudioRecorder(
  fileSystem: BrowserFileSystem,
  permission: 'granted' | 'denied',
): AudioRecorder {
  return {
    requestPermission: async () => permission === 'granted',
    async startRecording() {
      try {
        return recordStream(await navigator.mediaDevices.getUserMedia({ audio: true }), fileSystem);
      } catch (cause) {
        throw new AppError('MicrophoneUnavailable', 'Starting MediaRecorder failed', { cause });
      }
    },
  };
}
