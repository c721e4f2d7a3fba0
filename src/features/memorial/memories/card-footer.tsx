import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MemoryItem } from '@/domain/memory-item';
import { Text } from '@/shared/components/text';
import { SPACING } from '@/shared/theme/metrics';

import { MemoryMenuButton } from './memory-menu-button';
import { useAddedDateText } from './use-added-date-text';

/** A memory's caption, date and menu. */
export function CardFooter({ item }: { item: MemoryItem }): ReactNode {
  const addedDateText = useAddedDateText(item.createdAt);
  return (
    <View style={styles.footer}>
      <View style={styles.texts}>
        {item.caption !== '' && <Text color="textSecondary">{item.caption}</Text>}
        <Text variant="mono" color="textMuted">
          {addedDateText}
        </Text>
      </View>
      <View style={styles.menu}>
        <MemoryMenuButton item={item} tone="muted" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1, gap: 2 },
  // The negative margins align the button's icon, not its touch target, with the card's padding.
  menu: { marginRight: -10, marginVertical: -SPACING.md },
});
