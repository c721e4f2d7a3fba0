import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { useLovedOnes } from '@/application/loved-ones/use-loved-ones';
import { useRuntime } from '@/application/runtime/runtime';
import type { MemoryItem } from '@/domain/memory-item';
import { openAlbum, openLovedOne, openPhotoViewer } from '@/features/memorial/memorial-routes';
import { MediaImage } from '@/features/memorial/photos/media-image';
import { VoicePlayer } from '@/features/voice/voice-player';
import { Button } from '@/shared/components/button';
import { Text } from '@/shared/components/text';
import { Touchable } from '@/shared/components/touchable';
import { RADIUS } from '@/shared/theme/metrics';

import { PreviewPanel } from './preview-panel';

/** Ends playback on unmount, because dismissing the card removes the only pause button. */
function VoicePreview({ item }: { item: MemoryItem }): ReactNode {
  const { playbackStore } = useRuntime();
  useEffect(() => playbackStore.getState().releasePlayback, [playbackStore]);
  return <VoicePlayer item={item} />;
}

export function MemoryItemPreview({ item }: { item: MemoryItem }): ReactNode {
  const { id, kind, albumId, lovedOneId, filePath, caption, text } = item;
  const lovedOne = useLovedOnes()?.find((candidate) => candidate.id === lovedOneId);
  return (
    <>
      <PreviewPanel caption={[lovedOne?.name, caption].filter(Boolean).join(' · ')}>
        {kind === 'text' && (
          <Text variant="excerpt" numberOfLines={8}>
            {text}
          </Text>
        )}
        {kind === 'voice' && <VoicePreview item={item} />}
        {kind === 'photo' && filePath !== null && (
          <Touchable aria-label="View the photo" onPress={() => openPhotoViewer(id)}>
            <MediaImage mediaPath={filePath} isThumbnail style={styles.photo} />
          </Touchable>
        )}
      </PreviewPanel>
      <Button
        label={albumId ? 'See the album' : 'See their page'}
        tone="accent"
        isCompact
        onPress={() => (albumId ? openAlbum(albumId) : openLovedOne(lovedOneId))}
      />
    </>
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 4 / 3, borderRadius: RADIUS.small } });
