import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/shared/components/button';
import { FocusedTitle } from '@/shared/components/focused-title';
import { Screen } from '@/shared/components/screen';
import { Text } from '@/shared/components/text';
import { Landscape } from '@/shared/illustrations/landscape';
import { HERO_CORNERS, SPACING } from '@/shared/theme/metrics';

import { PageIndicator } from './page-indicator';

const ILLUSTRATION_HEIGHT_RATIO = 0.43;

interface WelcomePageProps {
  onContinue: () => void;
  onRestore: () => void;
}

export function WelcomePage({ onContinue, onRestore }: WelcomePageProps): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const illustrationHeight = (height * ILLUSTRATION_HEIGHT_RATIO) / Math.max(fontScale, 1);
  return (
    <Screen
      footer={
        <>
          <PageIndicator pageName="welcome" />
          <Button label="Begin" onPress={onContinue} />
          <Button label="Restore from a backup" tone="plain" isCompact onPress={onRestore} />
        </>
      }
    >
      <View style={styles.illustration}>
        <Landscape height={illustrationHeight} hasSprig />
      </View>
      <View style={styles.titles}>
        <Text variant="eyebrow" color="accent">
          Rosemary, for remembrance
        </Text>
        <FocusedTitle variant="display">A quiet place for everything you carry</FocusedTitle>
      </View>
      <Text variant="input" color="textSecondary">
        Write when you want to, in your own words. There is no right order and no timeline.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { ...HERO_CORNERS, marginVertical: SPACING.md, overflow: 'hidden' },
  titles: { gap: SPACING.sm },
});
