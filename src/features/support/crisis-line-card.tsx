import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CrisisLine } from '@/content/crisis-lines';
import { HeroCard } from '@/shared/components/hero-card';
import { Notice } from '@/shared/components/notice';
import { Text } from '@/shared/components/text';
import { WrappingRow } from '@/shared/components/wrapping-row';

import { ContactButton } from './contact-button';
import { createCallLink, createTextLink, formatSpokenNumber } from './contact-links';
import { useContactLink } from './use-contact-link';

interface CrisisLineCardProps {
  crisisLine: CrisisLine;
  regionLabel: string;
}

export function CrisisLineCard({ crisisLine, regionLabel }: CrisisLineCardProps): ReactNode {
  const { name, phoneNumber, acceptsText } = crisisLine;
  const { openLink, failureNotice } = useContactLink();
  return (
    <HeroCard>
      <Text variant="eyebrow" color="onHeroMuted">
        {regionLabel}
      </Text>
      <View>
        <Text
          selectable
          accessibilityLabel={formatSpokenNumber(phoneNumber)}
          variant="display"
          color="onHero"
          maxFontSizeMultiplier={1}
          style={styles.phoneNumber}
        >
          {phoneNumber}
        </Text>
        <Text variant="heading" color="onHero">
          {name}
        </Text>
      </View>
      <WrappingRow>
        <ContactButton
          label={`Call ${phoneNumber}`}
          icon="phone"
          tone="heroPrimary"
          onPress={() => openLink(createCallLink(phoneNumber))}
        />
        {acceptsText && (
          <ContactButton
            label={`Text ${phoneNumber}`}
            icon="message"
            tone="heroPrimary"
            onPress={() => openLink(createTextLink(phoneNumber))}
          />
        )}
      </WrappingRow>
      {failureNotice && <Notice {...failureNotice} />}
      <Text color="onHeroMuted">
        Someone will listen, day or night. You don’t have to be in danger to call.
      </Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ phoneNumber: { fontSize: 58, lineHeight: 66 } });
