import type { ErrorMessage } from '@/application/errors/error-messages';
import { getErrorCode } from '@/domain/app-error';
import { STORE_NAME } from '@/infrastructure/billing/store-products';

export const OFFLINE_RETRY_MESSAGE = 'Check your connection, then try again.';

/** Returns what the writer can do about a failed store request. */
export function getRetryMessage(error: unknown): string {
  switch (getErrorCode(error)) {
    case 'Cancelled':
      return 'Nothing has changed. You can try again.';
    case 'Offline':
      return OFFLINE_RETRY_MESSAGE;
    case 'PermissionDenied':
      return `Check that you’re signed in to ${STORE_NAME} and can make purchases there, then try again.`;
    default:
      return `There was a problem with ${STORE_NAME}. Please try again.`;
  }
}

export function getPurchaseErrorMessage(error: unknown): ErrorMessage {
  const isCancelled = getErrorCode(error) === 'Cancelled';
  return {
    title: isCancelled ? 'Purchase canceled' : 'The purchase didn’t finish',
    message: getRetryMessage(error),
  };
}
