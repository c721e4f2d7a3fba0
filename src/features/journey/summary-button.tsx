import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { usePlanAccess } from '@/application/plan/plan-access';
import { isFeatureLocked } from '@/domain/plan-access';
import { openPaywall } from '@/features/paywall/open-paywall';
import { Button } from '@/shared/components/button';
import { IconButton } from '@/shared/components/icon-button';
import { RADIUS } from '@/shared/theme/metrics';

/** In a narrower window, a visible label leaves too little room for the tab's title. */
const MIN_LABELED_WINDOW_WIDTH = 350;

export function SummaryButton(): ReactNode {
  const isLocked = isFeatureLocked(usePlanAccess(), 'summary');
  const { width } = useWindowDimensions();
  const props = {
    label: 'Summary',
    accessibilityHint: 'Makes a summary for your therapist',
    icon: 'document',
    tone: 'accent',
    onPress: () => (isLocked ? openPaywall('summary') : router.navigate('/summary')),
  } as const;
  if (width < MIN_LABELED_WINDOW_WIDTH) return <IconButton {...props} />;
  return <Button {...props} isCompact style={styles.button} />;
}

const styles = StyleSheet.create({ button: { borderRadius: RADIUS.pill } });
