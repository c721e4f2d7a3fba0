import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { STORE_NAME } from '@/infrastructure/billing/store-products';
import { ListRow } from '@/shared/components/list-row';

import { LegalPage, type LegalSection } from './legal-page';

const SECTIONS: LegalSection[] = [
  {
    heading: 'We collect nothing',
    paragraphs: [
      'Rosemary has no account, server, advertising, analytics or crash reporting. Your entries, drafts, moods, memories, photos, voice notes and settings are stored on this phone, and none of them is sent to us.',
    ],
  },
  {
    heading: 'What protects your journal',
    paragraphs: [
      'Your phone keeps Rosemary’s files away from other apps and, when it has a passcode, protects them with its own encryption. Rosemary adds no encryption of its own to the journal on this phone.',
      'The lock asks for your face, fingerprint or passcode before it shows the journal. Anyone who can unlock your phone can pass that check too.',
    ],
  },
  {
    heading: 'There is no cloud copy',
    paragraphs: [
      'Rosemary asks your phone to leave the journal out of its cloud backups. A direct transfer to a new phone may carry it across, but don’t rely on that.',
      'If this phone is lost or the app is deleted, we cannot bring your journal back. You can make a backup of your own in Settings.',
    ],
  },
  {
    heading: 'Files you choose to make',
    paragraphs: [
      'A backup, a readable copy or a therapist summary is made on this phone, only when you ask, and goes only where you save or send it.',
      'A backup’s contents are protected by the password you choose, which cannot be recovered. A readable copy and a summary have no password: anyone who has the file can read it.',
    ],
  },
  {
    heading: 'Permissions',
    paragraphs: [
      'Rosemary copies only the photos and files you pick, and uses the microphone only when you record. Your phone checks your face or fingerprint and tells Rosemary only the result.',
    ],
  },
  {
    heading: 'Widgets and reminders',
    paragraphs: [
      'These can be seen without opening the journal. A widget shows only the day’s prompt. A reminder shows no name and nothing you wrote.',
    ],
  },
  {
    heading: 'Subscriptions',
    paragraphs: [
      `Rosemary contacts ${STORE_NAME} to check whether you subscribe, to show prices, and to buy or restore Premium. The store handles this under its own privacy policy and receives nothing from your journal. It gives us sales reports, never your payment details.`,
    ],
  },
  {
    heading: 'Erasing',
    paragraphs: [
      '“Erase all data” in Settings deletes your journal, photos, voice notes and settings from this phone. It does not delete files you saved or sent elsewhere, and it does not cancel a subscription.',
    ],
  },
  {
    heading: 'Questions',
    paragraphs: [`You can reach us through the support link on Rosemary’s page in ${STORE_NAME}.`],
  },
];

export function PrivacyScreen(): ReactNode {
  return (
    <LegalPage
      title="Privacy policy"
      summary="Your journal stays on this phone. We never see it, and it leaves only when you take it somewhere."
      sections={SECTIONS}
      updatedOn="2027-01-09"
    >
      <ListRow icon="document" label="Terms of use" onPress={() => router.replace('/terms')} />
    </LegalPage>
  );
}
