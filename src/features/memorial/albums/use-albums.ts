import { useScreenQuery } from '@/application/runtime/use-screen-query';
import { type AlbumSummary, listAlbumSummaries } from '@/infrastructure/database/album-repository';

export function useAlbums(lovedOneId: string): AlbumSummary[] | undefined {
  return useScreenQuery(
    ['albums', lovedOneId],
    ({ database }) => listAlbumSummaries(database, lovedOneId),
    { gcTime: 0 },
  );
}
