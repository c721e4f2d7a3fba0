import type { ReactNode } from 'react';

import { Card } from '@/shared/components/card';
import { Notice } from '@/shared/components/notice';
import { Text } from '@/shared/components/text';

import { ContactButton } from './contact-button';
import { createCallLink } from './contact-links';
import { useContactLink } from './use-contact-link';

export function EmergencyCard({ phoneNumber }: { phoneNumber: string }): ReactNode {
  const { openLink, failureNotice } = useContactLink();
  return (
    <Card>
      <Text role="heading" variant="heading">
        If anyone is in danger right now
      </Text>
      <ContactButton
        label={`Call ${phoneNumber}`}
        accessibilityHint="Calls emergency services"
        icon="phone"
        tone="accent"
        onPress={() => openLink(createCallLink(phoneNumber))}
      />
      {failureNotice && <Notice {...failureNotice} />}
    </Card>
  );
}
