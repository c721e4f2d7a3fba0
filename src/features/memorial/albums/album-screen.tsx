import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useScreenQuery } from '@/application/runtime/use-screen-query';
import { MissingPage } from '@/features/memorial/missing-page';
import { findAlbum } from '@/infrastructure/database/album-repository';

import { AlbumPage } from './album-page';

export function AlbumScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const album = useScreenQuery(['album', id], ({ database }) => findAlbum(database, id), {
    gcTime: 0,
  });
  if (!album) return <MissingPage isLoading={album === undefined} />;
  return <AlbumPage key={album.id} album={album} />;
}
