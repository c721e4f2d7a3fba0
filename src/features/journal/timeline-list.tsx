import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import { type ReactNode, useCallback, useEffect, useRef } from 'react';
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

function getEntryId({ id }: TimelineEntry): string {
  return id;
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

  // A stable identity lets the cells skip the render that each change of focus causes.
  const renderEntry = useCallback(
    ({ item, index }: ListRenderItemInfo<TimelineEntry>) => (
      <>
        {item.entryDate !== entries[index - 1]?.entryDate && (
          <View style={styles.dayHeading}>
            <DayHeading date={item.entryDate} />
          </View>
        )}
        <TimelineRow entry={item} searchTerms={searchTerms} />
      </>
    ),
    [entries, searchTerms],
  );

  return (
    <>
      <ScrollEdge overflow={offsetY} />
      <FlashList
        {...listProps}
        ref={listRef}
        data={entries}
        keyExtractor={getEntryId}
        renderItem={renderEntry}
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
