import { useLayoutState } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { MemoryItem } from '@/domain/memory-item';
import { Card } from '@/shared/components/card';
import { Text } from '@/shared/components/text';
import { Touchable } from '@/shared/components/touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/shared/theme/metrics';

import { CardFooter } from './card-footer';

/** Shorter text is set as a quotation. */
const MAX_QUOTE_LENGTH = 160;
/** Longer text starts collapsed. */
const MAX_UNCOLLAPSED_LENGTH = 480;
const COLLAPSED_LINE_COUNT = 6;

export function TextMemoryCard({ item }: { item: MemoryItem }): ReactNode {
  const [isExpanded, setIsExpanded] = useLayoutState(false);
  const isCollapsible = item.text.length > MAX_UNCOLLAPSED_LENGTH;
  return (
    <Card>
      <Text
        variant={item.text.length > MAX_QUOTE_LENGTH ? 'excerpt' : 'quote'}
        numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {item.text}
      </Text>
      {isCollapsible && (
        <Touchable
          aria-expanded={isExpanded}
          style={styles.toggle}
          onPress={() => setIsExpanded(!isExpanded)}
        >
          <Text variant="captionStrong" color="accent">
            {isExpanded ? 'Show less' : 'Read all'}
          </Text>
        </Touchable>
      )}
      <CardFooter item={item} />
    </Card>
  );
}

const styles = StyleSheet.create({
  toggle: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginVertical: -SPACING.sm },
});
