import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { useIsLocked } from '@/application/lock/use-is-locked';
import { useScreenQuery } from '@/application/runtime/use-screen-query';
import { MissingPage } from '@/features/memorial/missing-page';
import { findMemoryItem } from '@/infrastructure/database/memory-item-repository';
import { ColorSchemeContext } from '@/shared/theme/theme';

import { PhotoViewer } from './photo-viewer';

/** Dark in both themes. */
export function PhotoViewerScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  // Read once, so the viewer stays in its album after this photo is moved or deleted.
  const item = useScreenQuery(
    ['initialPhoto', id],
    ({ database }) => findMemoryItem(database, id),
    {
      gcTime: 0,
      staleTime: 'static',
    },
  );
  return (
    <ColorSchemeContext value="dark">
      {isFocused && !isLocked && <StatusBar style="light" />}
      {item?.kind === 'photo' ? (
        <PhotoViewer key={id} initialPhoto={item} />
      ) : (
        <MissingPage isLoading={item === undefined} />
      )}
    </ColorSchemeContext>
  );
}
