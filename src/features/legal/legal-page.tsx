import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CalendarDate } from '@/domain/calendar-date';
import { HeroCard } from '@/shared/components/hero-card';
import { RowGroup } from '@/shared/components/row-group';
import { Screen } from '@/shared/components/screen';
import { ScreenHeader } from '@/shared/components/screen-header';
import { Text } from '@/shared/components/text';
import { formatDate } from '@/shared/format/date-format';
import { SPACING } from '@/shared/theme/metrics';

export interface LegalSection {
  heading: string;
  paragraphs: string[];
}

interface LegalPageProps {
  title: string;
  summary: string;
  sections: LegalSection[];
  updatedOn: CalendarDate;
}

/** `children` are the rows that link to related pages. */
export function LegalPage({
  title,
  summary,
  sections,
  updatedOn,
  children,
}: PropsWithChildren<LegalPageProps>): ReactNode {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <HeroCard>
        <Text variant="eyebrow" color="onHeroMuted">
          In short
        </Text>
        <Text variant="prose" color="onHero">
          {summary}
        </Text>
      </HeroCard>
      {sections.map(({ heading, paragraphs }) => (
        <View key={heading} style={styles.section}>
          <Text role="heading" variant="heading">
            {heading}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} color="textSecondary">
              {paragraph}
            </Text>
          ))}
        </View>
      ))}
      <Text variant="mono" color="textMuted" style={styles.section}>
        Updated {formatDate(updatedOn, 'longDate')}
      </Text>
      <RowGroup>{children}</RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm, paddingTop: SPACING.md } });
