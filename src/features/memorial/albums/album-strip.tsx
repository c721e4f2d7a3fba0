import { memo, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { openAlbum } from '@/features/memorial/memorial-routes';
import { formatMemoryCount } from '@/features/memorial/memorial-text';
import { useMediaGate } from '@/features/memorial/use-media-gate';
import type { AlbumSummary } from '@/infrastructure/database/album-repository';
import { Icon } from '@/shared/components/icon';
import { Text } from '@/shared/components/text';
import { Touchable } from '@/shared/components/touchable';
import { RADIUS, SPACING } from '@/shared/theme/metrics';
import { createStyleHook } from '@/shared/theme/theme';

import { ALBUM_COVER_HEIGHT, AlbumCover } from './album-cover';

const MAX_FONT_SCALE = 1.5;

const AlbumTile = memo(function AlbumTile({ album }: { album: AlbumSummary }): ReactNode {
  const styles = useStyles();
  const countText = album.memoryCount === 0 ? 'Empty' : formatMemoryCount(album.memoryCount);
  return (
    <Touchable
      aria-label={`Album: ${album.title}, ${countText}`}
      style={styles.tile}
      onPress={() => openAlbum(album.id)}
    >
      <AlbumCover photoPaths={album.coverPhotoPaths} />
      <View>
        <Text variant="subheading" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {album.title}
        </Text>
        <Text variant="label" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {countText}
        </Text>
      </View>
    </Touchable>
  );
});

interface AlbumStripProps {
  albums: readonly AlbumSummary[];
  onCreateAlbum: () => void;
}

export const AlbumStrip = memo(function AlbumStrip({
  albums,
  onCreateAlbum,
}: AlbumStripProps): ReactNode {
  const styles = useStyles();
  const gateAction = useMediaGate();
  const createAction = gateAction({ label: 'New album', onPress: onCreateAlbum });
  return (
    <FlatList
      horizontal
      data={albums}
      renderItem={({ item }) => <AlbumTile album={item} />}
      initialNumToRender={3}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      ListFooterComponent={
        <Touchable style={styles.createTile} onPress={createAction.onPress}>
          <Icon name="add" color="accent" />
          <Text
            variant="captionStrong"
            color="accent"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {createAction.label}
          </Text>
        </Touchable>
      }
    />
  );
});

const useStyles = createStyleHook((colors) => ({
  content: { paddingHorizontal: SPACING.gutter },
  tile: { width: 148, gap: SPACING.sm, marginRight: 10 },
  createTile: {
    width: ALBUM_COVER_HEIGHT,
    height: ALBUM_COVER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
  },
}));
