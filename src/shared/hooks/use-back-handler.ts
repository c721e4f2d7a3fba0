import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useIsCovered } from '@/shared/overlay/covered-context';

/**
 * Consumes Android Back while enabled and not covered. The handler that was enabled last takes
 * precedence.
 */
export function useBackHandler(onBack: () => void, isEnabled = true): void {
  const isCovered = useIsCovered();
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled || isCovered || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, isCovered]);
}
