import type { ReactNode } from 'react';

import { getErrorCode } from '@/domain/app-error';
import { Notice } from '@/shared/components/notice';

import { getRetryMessage } from './billing-messages';
import type { UnavailablePlansState } from './use-plans';

const OFFLINE_TITLE = 'Plans unavailable offline';

export function UnavailablePlansNotice({ state }: { state: UnavailablePlansState }): ReactNode {
  switch (state.status) {
    case 'disconnected':
      return (
        <Notice
          icon="offline"
          title={OFFLINE_TITLE}
          message="They’ll appear here when you’re back online. Your journal works as usual."
        />
      );
    case 'empty':
      return (
        <Notice title="No plans are available right now" message="Your journal works as usual." />
      );
    case 'failed':
      return getErrorCode(state.error) === 'Offline' ? (
        <Notice icon="offline" title={OFFLINE_TITLE} message={getRetryMessage(state.error)} />
      ) : (
        <Notice title="Plans didn’t load" message={getRetryMessage(state.error)} />
      );
  }
}
