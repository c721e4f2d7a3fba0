import { useErrorDialog } from '@/application/errors/use-error-dialog';
import { useOperation } from '@/application/runtime/use-operation';
import { importAudioFile } from '@/application/voice/import-audio-file';
import { getErrorCode } from '@/domain/app-error';
import { MAX_AUDIO_FILE_MB } from '@/domain/audio-format';
import type { MemoryLocation } from '@/domain/memory-item';
import { openPaywall } from '@/features/paywall/open-paywall';
import { triggerLightHaptic } from '@/shared/haptics/trigger-light-haptic';
import { type DialogOptions, useOverlay } from '@/shared/overlay/overlay-context';

const SIZE_LIMIT_DIALOG: DialogOptions = {
  icon: 'audioFile',
  title: 'That file is too large',
  message: `An audio file can be up to ${MAX_AUDIO_FILE_MB} MB. Your original is unchanged.`,
  dismissLabel: 'OK',
};

interface AudioImport {
  /** Opens the file picker, and reports the outcome to the writer. */
  importAudio: () => void;
  isImporting: boolean;
}

export function useAudioImport(location: MemoryLocation): AudioImport {
  const { showDialog, showToast } = useOverlay();
  const showErrorDialog = useErrorDialog();
  const { mutate, isPending } = useOperation(importAudioFile, {
    onSuccess: (result) => {
      if (result === 'cancelled') return;
      triggerLightHaptic();
      showToast('Recording added');
    },
    onError: (error) => {
      const code = getErrorCode(error);
      if (code === 'PremiumRequired') openPaywall('media');
      else if (code === 'FileTooLarge') showDialog(SIZE_LIMIT_DIALOG);
      else showErrorDialog(error);
    },
  });
  return {
    importAudio: () => {
      if (!isPending) mutate(location);
    },
    isImporting: isPending,
  };
}
