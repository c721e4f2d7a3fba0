import { useCurrentDate } from '@/application/date/use-current-date';
import type { DraftWriter } from '@/application/drafts/draft-writer';
import { usePlanAccess } from '@/application/plan/plan-access';
import { useOperation } from '@/application/runtime/use-operation';
import { getErrorCode } from '@/domain/app-error';
import type { Draft } from '@/domain/draft';
import { FREE_HISTORY_DAY_COUNT, isDateVisible } from '@/domain/plan-access';
import { openPaywall } from '@/features/paywall/open-paywall';
import { formatDate } from '@/shared/format/date-format';
import { triggerLightHaptic } from '@/shared/haptics/trigger-light-haptic';
import { navigateBack } from '@/shared/navigation/navigate-back';
import { useOverlay } from '@/shared/overlay/overlay-context';

import type { DraftAutosave } from './use-draft-autosave';

interface EntrySave {
  saveEntry: (draft: Draft) => void;
  /** The failure of the latest Save, or `null`. An exceeded quota opens the Paywall instead. */
  error: unknown;
}

function isQuotaError(error: unknown): boolean {
  return getErrorCode(error) === 'QuotaExceeded';
}

export function useEntrySave(writer: DraftWriter<Draft>, { flushDraft }: DraftAutosave): EntrySave {
  const access = usePlanAccess();
  const currentDate = useCurrentDate();
  const { showDialog, showToast } = useOverlay();
  const commit = useOperation((_runtime, draft: Draft) => writer.commitDraft(draft), {
    onError: async (error) => {
      const isDraftKept = await flushDraft();
      if (isQuotaError(error)) openPaywall('entries', { isDraftKept });
    },
  });

  function commitDraft(draft: Draft): void {
    // This callback runs only for the latest call, so a double tap navigates once.
    commit.mutate(draft, {
      onSuccess: () => {
        triggerLightHaptic();
        showToast('Entry saved');
        navigateBack();
      },
    });
  }

  function saveEntry(draft: Draft): void {
    if (isDateVisible(access, draft.entryDate)) return commitDraft(draft);
    const draftDate = formatDate(draft.entryDate, 'dayMonth');
    showDialog({
      icon: 'calendar',
      title: 'Use today’s date?',
      message: `This draft is dated ${draftDate}. The free plan shows the last ${FREE_HISTORY_DAY_COUNT} days, so with that date it would be kept but out of view.`,
      actions: [
        {
          label: 'Save with today’s date',
          onPress: () => commitDraft({ ...draft, entryDate: currentDate }),
        },
        { label: `Keep ${draftDate}`, tone: 'accent', onPress: () => commitDraft(draft) },
      ],
      dismissLabel: 'Cancel',
    });
  }

  return { saveEntry, error: isQuotaError(commit.error) ? null : commit.error };
}
