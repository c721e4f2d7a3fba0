import { type ReactNode, useEffect, useRef } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { useIsCovered } from '@/shared/overlay/covered-context';
import { TRANSITION_DURATION_MS } from '@/shared/theme/metrics';

import { Text, type TextProps } from './text';

/** A heading that takes the screen reader's focus after its container has animated in. */
export function FocusedTitle(props: TextProps): ReactNode {
  const viewRef = useRef<View>(null);
  const isCovered = useIsCovered();
  useEffect(() => {
    if (isCovered) return;
    const timer = setTimeout(() => {
      if (viewRef.current) AccessibilityInfo.sendAccessibilityEvent(viewRef.current, 'focus');
    }, TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCovered]);
  return (
    <View ref={viewRef} accessible role="heading">
      <Text variant="title" {...props} />
    </View>
  );
}
