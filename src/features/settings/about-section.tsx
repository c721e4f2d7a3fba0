import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/shared/components/list-row';
import { RowGroup } from '@/shared/components/row-group';
import { Section } from '@/shared/components/section';

export function AboutSection(): ReactNode {
  return (
    <Section title="About">
      <RowGroup>
        <ListRow
          icon="shield"
          label="Privacy"
          description="Your journal is only on this phone"
          onPress={() => router.navigate('/privacy')}
        />
        <ListRow icon="document" label="Terms" onPress={() => router.navigate('/terms')} />
        <ListRow icon="info" label="Version" value={Constants.expoConfig?.version} />
      </RowGroup>
    </Section>
  );
}
