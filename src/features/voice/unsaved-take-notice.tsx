import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useUnsavedTakes } from '@/application/voice/use-unsaved-takes';
import type { VoiceTake } from '@/domain/voice-take';
import { Icon } from '@/shared/components/icon';
import { Text } from '@/shared/components/text';
import { Touchable } from '@/shared/components/touchable';
import { formatDuration } from '@/shared/format/duration-format';
import { RADIUS, SPACING } from '@/shared/theme/metrics';
import { createStyleHook } from '@/shared/theme/theme';

import { RecorderSheet } from './recorder-sheet';

/** Offers the loved one's unsaved takes again. Renders nothing without one. */
export function UnsavedTakeNotice({ lovedOneId }: { lovedOneId: string }): ReactNode {
  const styles = useStyles();
  const latestTake = useUnsavedTakes(lovedOneId)?.at(-1);
  const [openedTake, setOpenedTake] = useState<VoiceTake | null>(null);
  return (
    <>
      {latestTake && (
        <Touchable style={styles.notice} onPress={() => setOpenedTake(latestTake)}>
          <Icon name="microphone" color="highlightText" />
          <View style={styles.texts}>
            <Text variant="bodyStrong" color="highlightText">
              Unsaved voice note
            </Text>
            <Text variant="caption" color="highlightText">
              {formatDuration(latestTake.durationSec)} · Kept until you’re ready
            </Text>
          </View>
          <Icon name="chevronRight" size={20} color="highlightText" />
        </Touchable>
      )}
      {openedTake && (
        <RecorderSheet
          lovedOneId={lovedOneId}
          albumId={openedTake.albumId}
          onClose={() => setOpenedTake(null)}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.highlightSurface,
  },
  texts: { flex: 1 },
}));
