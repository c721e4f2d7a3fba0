import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/shared/components/screen';
import { ScreenHeader } from '@/shared/components/screen-header';
import { Text } from '@/shared/components/text';
import { Landscape } from '@/shared/illustrations/landscape';
import { SPACING } from '@/shared/theme/metrics';

/** The cover's height below the status bar. The minimum fits the Close button. */
const MIN_COVER_HEIGHT = 68;
const MAX_COVER_HEIGHT = 140;

/** The height of the offer with two plans and one notice, at a font scale of 1. */
const CONTENT_HEIGHT = 630;

/** The cover and Close stay fixed above `children`. The cover shrinks to keep Subscribe visible. */
export function PaywallPage({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const availableHeight = height - insets.top - insets.bottom - CONTENT_HEIGHT * fontScale;
  const coverHeight = Math.min(Math.max(availableHeight, MIN_COVER_HEIGHT), MAX_COVER_HEIGHT);
  return (
    <Screen
      isEdgeToEdge
      header={
        <View>
          <Landscape height={insets.top + coverHeight} />
          <View style={[StyleSheet.absoluteFill, { top: insets.top }]}>
            <ScreenHeader backIcon="close" />
          </View>
        </View>
      }
    >
      <View style={styles.titles}>
        <Text variant="eyebrow" color="accent">
          Rosemary Premium
        </Text>
        <Text role="heading" variant="display">
          {title}
        </Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ titles: { gap: 2, paddingTop: SPACING.lg } });
