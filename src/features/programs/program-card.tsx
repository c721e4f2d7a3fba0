import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useCurrentDate } from '@/application/date/use-current-date';
import type { Program } from '@/domain/program';
import type { ProgramProgress } from '@/domain/program-progress';
import { Text } from '@/shared/components/text';
import { Touchable } from '@/shared/components/touchable';
import { RADIUS, SPACING } from '@/shared/theme/metrics';
import { createStyleHook } from '@/shared/theme/theme';

import { formatProgramStatus } from './format-program-status';
import { ProgramIllustration } from './illustrations/program-illustration';
import { openProgram } from './open-program';

interface ProgramCardProps {
  program: Program;
  progress?: ProgramProgress;
}

/** Memoized, so that a change to one program does not render every illustration again. */
export const ProgramCard = memo(function ProgramCard({
  program,
  progress,
}: ProgramCardProps): ReactNode {
  const styles = useStyles();
  const statusText = formatProgramStatus(program, progress, useCurrentDate());
  return (
    <Touchable style={styles.card} onPress={() => openProgram(program.id)}>
      <ProgramIllustration programId={program.id} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="heading" style={styles.title}>
            {program.title}
          </Text>
          <Text variant="mono" color={progress?.status === 'active' ? 'accent' : 'textMuted'}>
            {statusText}
          </Text>
        </View>
        <Text variant="caption" color="textSecondary">
          {program.description}
        </Text>
      </View>
    </Touchable>
  );
});

const useStyles = createStyleHook((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  texts: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  title: { maxWidth: '100%' },
}));
