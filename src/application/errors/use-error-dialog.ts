import { useOverlay } from '@/shared/overlay/overlay-context';

import { getErrorMessage } from './error-messages';

export function useErrorDialog(): (error: unknown) => void {
  const { showDialog } = useOverlay();
  return (error) => showDialog({ ...getErrorMessage(error), icon: 'info', dismissLabel: 'OK' });
}
