import { type ReactNode, useEffect } from 'react';

import { usePlanAccess } from '@/application/plan/plan-access';
import { useRuntime } from '@/application/runtime/runtime';
import { useUnsavedTakes } from '@/application/voice/use-unsaved-takes';
import type { MemoryLocation } from '@/domain/memory-item';
import { isFeatureLocked } from '@/domain/plan-access';
import { openPaywall } from '@/features/paywall/open-paywall';
import { ScreenWakeLock } from '@/shared/components/screen-wake-lock';
import { Sheet } from '@/shared/components/sheet';

import { RecorderControls } from './recorder-controls';
import { RecorderMeter } from './recorder-meter';
import { TakeReview } from './take-review';
import { useRecorder } from './use-recorder';
import { useTakeSave } from './use-take-save';

interface RecorderSheetProps extends MemoryLocation {
  onClose: () => void;
}

function getDescription(takeCount: number, isReviewing: boolean): string | undefined {
  if (takeCount === 0) return undefined;
  return isReviewing ? 'Listen back, if you like.' : 'What you recorded before is still kept.';
}

/** Every way of closing the sheet keeps what was recorded, as an unsaved take. */
export function RecorderSheet({ lovedOneId, albumId, onClose }: RecorderSheetProps): ReactNode {
  const { playbackStore } = useRuntime();
  const isMediaLocked = isFeatureLocked(usePlanAccess(), 'media');
  const recorder = useRecorder({ lovedOneId, albumId });
  const takes = useUnsavedTakes(lovedOneId);
  const takeSave = useTakeSave(takes?.length ?? 0, onClose);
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
          isSaving={takeSave.isSaving}
          onSave={isMediaLocked ? showPaywall : takeSave.requestSave}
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
