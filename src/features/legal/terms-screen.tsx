import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { FREE_HISTORY_DAY_COUNT, FREE_MONTHLY_ENTRY_LIMIT } from '@/domain/plan-access';
import { STORE_NAME } from '@/infrastructure/billing/store-products';
import { ListRow } from '@/shared/components/list-row';

import { LegalPage, type LegalSection } from './legal-page';

const SECTIONS: LegalSection[] = [
  {
    heading: 'Using Rosemary',
    paragraphs: [
      `You may use Rosemary as your personal journal under these terms and the standard terms for apps from ${STORE_NAME}. What you write, record and add is yours. We claim no rights to it.`,
    ],
  },
  {
    heading: 'It is not medical care',
    paragraphs: [
      'Rosemary does not diagnose or treat anything, and its prompts, programs and summaries are not professional advice. Nobody monitors what you write. If you are in danger, call your local emergency number.',
    ],
  },
  {
    heading: 'Free and Premium',
    paragraphs: [
      `The free plan includes ${FREE_MONTHLY_ENTRY_LIMIT} new entries a month, your last ${FREE_HISTORY_DAY_COUNT} days of history, mood check-ins, memorial pages with written memories, and backups.`,
      'Premium adds unlimited entries, your whole history, albums, photos, voice notes, the therapist summary and guided programs.',
    ],
  },
  {
    heading: 'Paying and renewing',
    paragraphs: [
      `Premium is a subscription, sold through ${STORE_NAME} at the price and for the period shown before you confirm. Your store account is charged when you confirm, and again automatically for each new period until you cancel.`,
    ],
  },
  {
    heading: 'Canceling',
    paragraphs: [
      `Cancel in ${STORE_NAME} at least 24 hours before a renewal to avoid its charge. “Manage subscription” in Settings takes you there. Premium lasts until the end of the period you paid for.`,
      'Deleting the app or erasing your data does not cancel a subscription. The store handles refunds under its own rules.',
    ],
  },
  {
    heading: 'When Premium ends',
    paragraphs: [
      'Nothing is deleted. Your albums, photos and voice notes can still be viewed and played, but not added to or edited.',
      `Entries and moods older than ${FREE_HISTORY_DAY_COUNT} days are out of view until you subscribe again. They stay on this phone, and are in every backup and readable copy you make.`,
    ],
  },
  {
    heading: 'Keeping your journal',
    paragraphs: [
      'We hold no copy, so we cannot recover a lost journal or a forgotten backup password. Please keep a backup somewhere other than this phone.',
      'As far as the law allows, Rosemary is provided as it is, without a warranty. Nothing here limits your rights as a consumer.',
    ],
  },
  {
    heading: 'Changes and questions',
    paragraphs: [
      `These terms change only with an update to the app. You can reach us through the support link on Rosemary’s page in ${STORE_NAME}.`,
    ],
  },
];

export function TermsScreen(): ReactNode {
  return (
    <LegalPage
      title="Terms of use"
      summary="Your words are yours. Premium renews until you cancel, and nothing is deleted when it ends."
      sections={SECTIONS}
      updatedOn="2027-01-09"
    >
      <ListRow icon="shield" label="Privacy policy" onPress={() => router.replace('/privacy')} />
    </LegalPage>
  );
}
