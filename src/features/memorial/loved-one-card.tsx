import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { LovedOneSummary } from '@/infrastructure/database/loved-one-repository';
import { Text } from '@/shared/components/text';
import { Touchable } from '@/shared/components/touchable';
import { HERO_CORNERS, SPACING } from '@/shared/theme/metrics';
import { createStyleHook } from '@/shared/theme/theme';

import { Cover } from './cover/cover';
import { openLovedOne } from './memorial-routes';
import { formatLifeDates, formatMemoryCount } from './memorial-text';

export const LovedOneCard = memo(function LovedOneCard({
  lovedOne,
}: {
  lovedOne: LovedOneSummary;
}): ReactNode {
  const styles = useStyles();
  const { id, name, relationship, memoryCount, coverPhotoPath } = lovedOne;
  const details = [relationship, formatLifeDates(lovedOne, 'year')].filter(Boolean);
  const countText = formatMemoryCount(memoryCount);
  return (
    <Touchable
      aria-label={[name, ...details, countText].join(', ')}
      style={styles.card}
      onPress={() => openLovedOne(id)}
    >
      <Cover lovedOne={lovedOne} height={coverPhotoPath ? 230 : 172} />
      <View style={styles.texts}>
        <Text variant="title">{name}</Text>
        <View style={styles.detailLine}>
          {details.length > 0 && (
            <Text variant="caption" color="textMuted" style={styles.details}>
              {details.join(' · ')}
            </Text>
          )}
          {memoryCount > 0 && (
            <Text variant="mono" color="textMuted">
              {countText}
            </Text>
          )}
        </View>
      </View>
    </Touchable>
  );
});

const useStyles = createStyleHook((colors) => ({
  card: {
    ...HERO_CORNERS,
    marginTop: 2,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  texts: { paddingHorizontal: 18, paddingVertical: SPACING.lg },
  detailLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  details: { maxWidth: '100%' },
}));
