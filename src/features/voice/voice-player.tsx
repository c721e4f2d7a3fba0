import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '@/application/runtime/runtime';
import { INITIAL_PROGRESS } from '@/application/voice/playback-store';
import type { MemoryItem } from '@/domain/memory-item';
import { getMediaFileUri } from '@/infrastructure/files/media-files';
import { IconBadge } from '@/shared/components/icon-badge';
import { IconButton } from '@/shared/components/icon-button';
import { Text } from '@/shared/components/text';
import { formatDuration } from '@/shared/format/duration-format';
import { useAnnouncement } from '@/shared/hooks/use-announcement';
import { MIN_TOUCH_SIZE, SPACING } from '@/shared/theme/metrics';

import { SeekBar } from './seek-bar';

const FAILURE_MESSAGE = 'This phone couldn’t play this recording. It is still kept here.';

interface VoicePlayerProps {
  item: Pick<MemoryItem, 'id' | 'filePath' | 'durationSec' | 'caption'>;
}

function useIsFileMissing(filePath: string | null): boolean {
  const { fileSystem } = useRuntime();
  const { data: sizeBytes } = useQuery({
    queryKey: ['media-file-size', filePath],
    queryFn: () =>
      filePath ? fileSystem.getFileSize(getMediaFileUri(fileSystem, filePath)) : null,
    // After a failed lookup the file may still play.
    throwOnError: false,
  });
  return sizeBytes === null;
}

function MissingFileRow(): ReactNode {
  return (
    <View style={styles.row}>
      <IconBadge icon="audioFile" tone="neutral" size={MIN_TOUCH_SIZE} />
      <Text variant="caption" color="textSecondary" style={styles.message}>
        This recording isn’t on this phone. A backup may still have it.
      </Text>
    </View>
  );
}

export function VoicePlayer({ item }: VoicePlayerProps): ReactNode {
  const { id, filePath, durationSec, caption } = item;
  const { playbackStore } = useRuntime();
  const progress = useStore(playbackStore, (state) =>
    state.filePath === filePath ? state : INITIAL_PROGRESS,
  );
  const [scrubPositionSec, setScrubPositionSec] = useState<number | null>(null);
  const isFileMissing = useIsFileMissing(filePath);
  useAnnouncement(progress.hasFailed ? FAILURE_MESSAGE : undefined);
  if (filePath === null || isFileMissing) return <MissingFileRow />;

  const { playFile, pausePlayback, seekFile } = playbackStore.getState();
  const title = caption || 'voice note';
  const positionSec = scrubPositionSec ?? progress.positionSec;
  const isStarted = progress.isPlaying || positionSec > 0 || scrubPositionSec !== null;
  const displayedSec = isStarted ? positionSec : durationSec;
  return (
    <View style={styles.player}>
      <View style={styles.row}>
        <IconButton
          icon={progress.isPlaying ? 'pause' : 'play'}
          label={`${progress.isPlaying ? 'Pause' : 'Play'} ${title}`}
          tone="primary"
          onPress={progress.isPlaying ? pausePlayback : () => void playFile(filePath)}
        />
        <SeekBar
          id={id}
          label={`Position in ${title}`}
          positionSec={positionSec}
          durationSec={durationSec}
          onScrub={setScrubPositionSec}
          onSeek={(targetSec) => seekFile(filePath, targetSec)}
        />
        {displayedSec !== null && (
          <Text variant="mono" color="textSecondary">
            {formatDuration(displayedSec)}
          </Text>
        )}
      </View>
      {progress.hasFailed && (
        <Text variant="caption" color="textSecondary">
          {FAILURE_MESSAGE}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  player: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  message: { flex: 1 },
});
