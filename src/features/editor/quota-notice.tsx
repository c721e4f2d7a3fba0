import type { ReactNode } from 'react';

import { useMonthlyQuota } from '@/application/entries/use-monthly-quota';
import { ERROR_MESSAGES } from '@/application/errors/error-messages';
import { Notice } from '@/shared/components/notice';

export function QuotaNotice(): ReactNode {
  return (
    useMonthlyQuota()?.remainingEntryCount === 0 && <Notice {...ERROR_MESSAGES.QuotaExceeded} />
  );
}
