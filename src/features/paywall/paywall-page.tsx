import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenFrame } from '@/shared/components/screen';
import { ScreenHeader } from '@/shared/components/screen-header';
import { Text } from '@/shared/components/text';
import { Landscape } from '@/shared/illustrations/landscape';
import { SPACING } from '@/shared/theme/metrics';

export function PaywallPage({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <ScreenFrame isEdgeToEdge>
      <Landscape height={height * 0.22} />
      <View style={[styles.header, { top: insets.top }]}>
        <ScreenHeader backIcon="close" />
      </View>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}>
        <Text variant="eyebrow" color="accent">
          Rosemary Premium
        </Text>
        <Text role="heading" variant="display">
          {title}
        </Text>
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute' },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.gutter },
});
