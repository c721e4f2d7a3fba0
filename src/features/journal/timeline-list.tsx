import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import type { TimelineEntry } from '@/infrastructure/database/timeline-repository';
import { ScrollEdge } from '@/shared/components/scroll-edge';
import { SPACING } from '@/shared/theme/metrics';

import { DayHeading } from './day-heading';
import { TimelineRow } from './timeline-row';
import type { Timeline } from './use-timeline';

interface TimelineListProps extends Pick<
  FlashListProps<TimelineEntry>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'ListFooterComponent'
> {
  timeline: Timeline;
  searchTerms?: readonly string[];
}

export function TimelineList({
  timeline,
  searchTerms,
  ...listProps
}: TimelineListProps): ReactNode {
  const { entries, isLoading, loadNextPage } = timeline;
  const listRef = useRef<FlashListRef<TimelineEntry>>(null);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    if (isLoading) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [isLoading]);

  return (
    <>
      <ScrollEdge overflow={offsetY} />
      <FlashList
        {...listProps}
        ref={listRef}
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item, index }) => (
          <>
            {item.entryDate !== entries[index - 1]?.entryDate && (
              <View style={styles.dayHeading}>
                <DayHeading date={item.entryDate} />
              </View>
            )}
            <TimelineRow entry={item} searchTerms={searchTerms} />
          </>
        )}
        contentContainerStyle={styles.content}
        // The default batch of 2 needs three layout passes to fill the viewport.
        overrideProps={{ initialDrawBatchSize: 6 }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        // By default the list would insert a new entry above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        onScroll={({ nativeEvent }) => offsetY.set(nativeEvent.contentOffset.y)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xxl },
  dayHeading: { paddingTop: 10, paddingBottom: 2 },
});
