import { type ReactNode, useEffect } from 'react';

import { usePlanAccess } from '@/application/plan/plan-access';
import { useRuntime } from '@/application/runtime/runtime';
import { useOperation } from '@/application/runtime/use-operation';
import { saveTake } from '@/application/voice/unsaved-takes';
import { useUnsavedTakes } from '@/application/voice/use-unsaved-takes';
import type { MemoryLocation } from '@/domain/memory-item';
import { isFeatureLocked } from '@/domain/plan-access';
import { openPaywall } from '@/features/paywall/open-paywall';
import { ScreenWakeLock } from '@/shared/components/screen-wake-lock';
import { Sheet } from '@/shared/components/sheet';
import { triggerLightHaptic } from '@/shared/haptics/trigger-light-haptic';
import { useOverlay } from '@/shared/overlay/overlay-context';

import { RecorderControls } from './recorder-controls';
import { RecorderMeter } from './recorder-meter';
import { TakeReview } from './take-review';
import { useRecorder } from './use-recorder';

interface RecorderSheetProps extends MemoryLocation {
  onClose: () => void;
}

function getDescription(takeCount: number, isReviewing: boolean): string | undefined {
  if (takeCount === 0) return undefined;
  if (!isReviewing) return 'What you recorded before is still kept.';
  return takeCount === 1 ? 'Listen back, if you like.' : 'Only the take you save is kept.';
}

/** Every way of closing the sheet keeps what was recorded, as an unsaved take. */
export function RecorderSheet({ lovedOneId, albumId, onClose }: RecorderSheetProps): ReactNode {
  const { playbackStore } = useRuntime();
  const { showToast } = useOverlay();
  const isMediaLocked = isFeatureLocked(usePlanAccess(), 'media');
  const recorder = useRecorder({ lovedOneId, albumId });
  const takes = useUnsavedTakes(lovedOneId);
  const takeSave = useOperation(saveTake, {
    onSuccess: () => {
      triggerLightHaptic();
      showToast('Voice note saved');
      onClose();
    },
  });
  useEffect(() => playbackStore.getState().releasePlayback, [playbackStore]);
  if (!takes) return null;

  function showPaywall(): void {
    onClose();
    openPaywall('media');
  }

  const isReviewing = recorder.phase === 'idle' && takes.length > 0;
  return (
    <Sheet
      title="Voice note"
      description={getDescription(takes.length, isReviewing)}
      isSwipeEnabled={false}
      onClose={onClose}
    >
      {isReviewing ? (
        <TakeReview
          takes={takes}
          isSaving={takeSave.isPending}
          onSave={isMediaLocked ? showPaywall : takeSave.mutate}
          onRecordAgain={isMediaLocked ? showPaywall : recorder.startTake}
        />
      ) : (
        <>
          {recorder.phase !== 'idle' && <ScreenWakeLock />}
          <RecorderMeter />
          <RecorderControls recorder={recorder} />
        </>
      )}
    </Sheet>
  );
}
