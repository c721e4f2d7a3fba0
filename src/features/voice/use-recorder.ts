import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { type Runtime, useRuntime } from '@/application/runtime/runtime';
import { useOperation } from '@/application/runtime/use-operation';
import {
  pauseRecording,
  pollRecording,
  resumeRecording,
  startRecording,
  stopRecording,
} from '@/application/voice/recording-operations';
import type { RecorderPhase } from '@/application/voice/recording-store';
import { useAudioInterruption } from '@/application/voice/use-audio-interruption';
import type { MemoryLocation } from '@/domain/memory-item';
import { triggerLightHaptic } from '@/shared/haptics/trigger-light-haptic';
import { useOverlay } from '@/shared/overlay/overlay-context';
import { usePermissionDialog } from '@/shared/overlay/use-permission-dialog';

const POLL_INTERVAL_MS = 100;

const STOP_MESSAGES = {
  limit: 'That’s five minutes, the longest a note can be',
  aborted: 'Your phone stopped the recording',
};

export interface Recorder {
  phase: RecorderPhase;
  startTake: () => void;
  pauseTake: () => void;
  resumeTake: () => void;
  finishTake: () => void;
  /** Keeps the take in progress and starts another. */
  restartTake: () => void;
}

function requestMicrophoneAccess({ audioRecorder }: Runtime): Promise<boolean> {
  return audioRecorder.requestPermission();
}

/** Drives a recording while mounted. Unmounting stops it and keeps the take. */
export function useRecorder(location: MemoryLocation): Recorder {
  const runtime = useRuntime();
  const { showToast } = useOverlay();
  const showPermissionDialog = usePermissionDialog();
  const phase = useStore(runtime.recordingStore, (state) => state.phase);
  // A callback passed to mutate is skipped after unmount, so a closed sheet starts no recording.
  const permissionRequest = useOperation(requestMicrophoneAccess);
  const recordingStart = useOperation(startRecording);
  const recordingStop = useOperation(stopRecording);

  useAudioInterruption(() => recordingStop.mutate());

  const handlePoll = useEffectEvent(() => {
    const stopReason = pollRecording(runtime);
    if (!stopReason) return;
    recordingStop.mutate(undefined, { onSuccess: triggerLightHaptic });
    showToast(STOP_MESSAGES[stopReason]);
  });
  const isActive = phase === 'recording' || phase === 'paused';
  useEffect(() => {
    if (!isActive) return;
    const interval = setInterval(() => handlePoll(), POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isActive]);

  function handlePermission(isGranted: boolean): void {
    if (isGranted) return recordingStart.mutate(location);
    showPermissionDialog({
      icon: 'microphone',
      title: 'Microphone access is off',
      message:
        'To record a voice note, allow the microphone for Rosemary in your phone’s settings. Recordings stay on this phone.',
    });
  }

  return {
    phase,
    startTake: () => permissionRequest.mutate(undefined, { onSuccess: handlePermission }),
    pauseTake: () => pauseRecording(runtime),
    resumeTake: () => resumeRecording(runtime),
    finishTake: () =>
      recordingStop.mutate(undefined, {
        onSuccess: (result) => {
          if (result === 'too-short') showToast('That was too short to keep');
        },
      }),
    restartTake: () =>
      recordingStop.mutate(undefined, { onSuccess: () => recordingStart.mutate(location) }),
  };
}
