import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/shared/components/text';
import { Landscape } from '@/shared/illustrations/landscape';
import { HERO_CORNERS, SPACING } from '@/shared/theme/metrics';

const PICTURE_HEIGHT_FRACTION = 0.44;

/** `children` are its actions. */
export function MemorialEmptyState({ children }: PropsWithChildren): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.container}>
      <View style={styles.picture}>
        <Landscape height={Math.round(height * PICTURE_HEIGHT_FRACTION)} hasSprig />
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="title">
          A page of their own
        </Text>
        <Text color="textSecondary">
          For the things they said, the sound of their voice, and the photos you keep going back to.
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.gutter, paddingTop: SPACING.xs },
  picture: { ...HERO_CORNERS, overflow: 'hidden' },
  texts: { gap: SPACING.sm },
});
