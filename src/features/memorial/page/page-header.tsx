import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { LovedOne } from '@/domain/loved-one';
import { Cover } from '@/features/memorial/cover/cover';
import { formatLifeDates } from '@/features/memorial/memorial-text';
import { IconButton } from '@/shared/components/icon-button';
import { Text } from '@/shared/components/text';
import { SPACING } from '@/shared/theme/metrics';

interface PageHeaderProps {
  lovedOne: LovedOne;
  /** The height of the cover below the status bar. */
  coverHeight: number;
  onAddMemory: () => void;
}

export const PageHeader = memo(function PageHeader({
  lovedOne,
  coverHeight,
  onAddMemory,
}: PageHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  const datesText = formatLifeDates(lovedOne, 'day');
  return (
    <>
      <Cover lovedOne={lovedOne} height={insets.top + coverHeight} topInset={insets.top} />
      <View style={styles.identity}>
        <View style={styles.nameRow}>
          <View style={styles.titles}>
            {lovedOne.relationship !== '' && (
              <Text variant="eyebrow" color="accent">
                {lovedOne.relationship}
              </Text>
            )}
            <Text role="heading" variant="display">
              {lovedOne.name}
            </Text>
          </View>
          <IconButton icon="add" label="Add a memory" tone="primary" onPress={onAddMemory} />
        </View>
        {datesText !== '' && (
          <Text variant="caption" color="textMuted">
            {datesText}
          </Text>
        )}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  identity: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.gutter },
  nameRow: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
  titles: { flex: 1, gap: 6 },
});
