import type { ReactNode } from 'react';

import { HELPLINE_DIRECTORY_HOST } from '@/content/crisis-lines';
import { HeroCard } from '@/shared/components/hero-card';
import { Notice } from '@/shared/components/notice';
import { Text } from '@/shared/components/text';

import { ContactButton } from './contact-button';
import { HELPLINE_DIRECTORY_LINK } from './contact-links';
import { useContactLink } from './use-contact-link';

export function UnlistedRegionCard(): ReactNode {
  const { openLink, failureNotice } = useContactLink();
  return (
    <HeroCard>
      <Text role="heading" variant="title" color="onHero">
        If you’re in danger, call your local emergency number
      </Text>
      <Text color="onHeroMuted">
        On many mobile networks, 112 reaches it. You can also go to the nearest hospital.
      </Text>
      <Text color="onHeroMuted">
        Rosemary has no crisis line for your region, but {HELPLINE_DIRECTORY_HOST} may list one.
      </Text>
      <ContactButton
        label="Find a helpline online"
        icon="openExternal"
        tone="heroPrimary"
        onPress={() => openLink(HELPLINE_DIRECTORY_LINK)}
      />
      {failureNotice && <Notice {...failureNotice} />}
    </HeroCard>
  );
}
