import { type ReactNode, useCallback, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { MemoryList, type MemoryListProps } from '@/features/memorial/memories/memory-list';

import { PAGE_BAR_HEIGHT, PageBar, type PageBarProps } from './page-bar';

interface PageLayoutProps extends MemoryListProps, Omit<PageBarProps, 'isOpaque'> {
  /** The height of the cover below the status bar. */
  coverHeight: number;
}

/** The list and the bar over it. The scroll state lives here, so scrolling renders only the bar. */
export function PageLayout({
  lovedOne,
  coverHeight,
  onAddMemory,
  onPickCover,
  ...listProps
}: PageLayoutProps): ReactNode {
  const [isCoverHidden, setIsCoverHidden] = useState(false);
  const handleScroll = useCallback(
    ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      setIsCoverHidden(nativeEvent.contentOffset.y > coverHeight - PAGE_BAR_HEIGHT),
    [coverHeight],
  );
  return (
    <>
      <PageBar
        lovedOne={lovedOne}
        isOpaque={isCoverHidden}
        onAddMemory={onAddMemory}
        onPickCover={onPickCover}
      />
      <MemoryList {...listProps} onScroll={handleScroll} />
    </>
  );
}
