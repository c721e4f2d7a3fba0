import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentDate } from '@/application/date/use-current-date';
import type { Program } from '@/domain/program';
import type { ProgramProgress } from '@/domain/program-progress';
import { HeroCard } from '@/shared/components/hero-card';
import { Text } from '@/shared/components/text';
import { SPACING } from '@/shared/theme/metrics';

import { formatProgramStatus } from './format-program-status';
import { ProgramIllustration } from './illustrations/program-illustration';

interface ProgramHeroProps {
  program: Program;
  progress: ProgramProgress | undefined;
}

export function ProgramHero({ program, progress }: ProgramHeroProps): ReactNode {
  const currentDate = useCurrentDate();
  return (
    <HeroCard style={styles.card}>
      <View style={styles.illustration}>
        <ProgramIllustration programId={program.id} />
      </View>
      <Text variant="eyebrow" color="onHeroMuted">
        {formatProgramStatus(program, progress, currentDate)}
      </Text>
      <Text role="heading" variant="display" color="onHero">
        {program.title}
      </Text>
      <Text color="onHero">{program.description}</Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  // The negative zIndex keeps the card's gold tab visible.
  illustration: { zIndex: -1, marginTop: -SPACING.gutter, marginHorizontal: -SPACING.gutter },
});
