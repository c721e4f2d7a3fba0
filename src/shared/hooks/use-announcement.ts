import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsCovered } from '@/shared/overlay/covered-context';

/** Makes the screen reader speak `message` when it appears, changes or is uncovered. */
export function useAnnouncement(message: string | undefined): void {
  const isCovered = useIsCovered();
  useEffect(() => {
    if (message && !isCovered) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isCovered]);
}
