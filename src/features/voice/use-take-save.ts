import { useOperation } from '@/application/runtime/use-operation';
import { saveAllTakes, saveTake } from '@/application/voice/unsaved-takes';
import type { VoiceTake } from '@/domain/voice-take';
import { triggerLightHaptic } from '@/shared/haptics/trigger-light-haptic';
import { useOverlay } from '@/shared/overlay/overlay-context';

interface TakeSave {
  /** Asks first if there are other takes, which can be parts of one interrupted recording. */
  requestSave: (take: VoiceTake, takeName: string) => void;
  isSaving: boolean;
}

export function useTakeSave(takeCount: number, onSaved: () => void): TakeSave {
  const { showDialog, showToast } = useOverlay();

  function reportSave(message: string): void {
    triggerLightHaptic();
    showToast(message);
    onSaved();
  }

  const singleSave = useOperation(saveTake, { onSuccess: () => reportSave('Voice note saved') });
  const bulkSave = useOperation(saveAllTakes, { onSuccess: () => reportSave('Voice notes saved') });

  function requestSave(take: VoiceTake, takeName: string): void {
    if (takeCount === 1) return singleSave.mutate(take);
    showDialog({
      icon: 'microphone',
      title: `Keep the other ${takeCount === 2 ? 'take' : 'takes'} too?`,
      message: 'What you don’t keep is deleted.',
      actions: [
        {
          label: takeCount === 2 ? 'Keep both' : `Keep all ${takeCount}`,
          onPress: () => bulkSave.mutate(take.lovedOneId),
        },
        { label: `Keep only ${takeName}`, tone: 'danger', onPress: () => singleSave.mutate(take) },
      ],
      dismissLabel: 'Go back',
    });
  }

  return { requestSave, isSaving: singleSave.isPending || bulkSave.isPending };
}
