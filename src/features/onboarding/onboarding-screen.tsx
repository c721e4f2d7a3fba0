import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useLovedOneForm } from '@/application/loved-ones/use-loved-one-form';
import { useLovedOnes } from '@/application/loved-ones/use-loved-ones';
import type { LovedOne } from '@/domain/loved-one';
import { RestoreFlow } from '@/features/backup/restore/restore-flow';
import { useBackHandler } from '@/shared/hooks/use-back-handler';
import { TRANSITION_DURATION_MS } from '@/shared/theme/metrics';

import { LockChoicePage } from './lock-choice-page';
import { LovedOnePage } from './loved-one-page';
import { ONBOARDING_PAGES, type OnboardingPageName } from './onboarding-pages';
import { WelcomePage } from './welcome-page';

function showPage(page: OnboardingPageName | 'restore'): void {
  router.setParams({ page });
}

/** Replaces the page about the loved one, whom the backup brings. */
function RestorePage(): ReactNode {
  useBackHandler(() => showPage('welcome'));
  return <RestoreFlow onBack={() => showPage('welcome')} onRestored={() => showPage('lock')} />;
}

function OnboardingPager({ savedLovedOne }: { savedLovedOne?: LovedOne }): ReactNode {
  const { page } = useLocalSearchParams();
  const pageName = ONBOARDING_PAGES.find((name) => name === page) ?? 'welcome';
  // The form lives here, so that its values survive a change of page.
  const form = useLovedOneForm(savedLovedOne);
  if (page === 'restore') return <RestorePage />;
  return (
    <Animated.View
      key={pageName}
      entering={FadeIn.duration(TRANSITION_DURATION_MS)}
      style={styles.page}
    >
      {pageName === 'welcome' && (
        <WelcomePage
          onContinue={() => showPage('loved-one')}
          onRestore={() => showPage('restore')}
        />
      )}
      {pageName === 'loved-one' && (
        <LovedOnePage
          form={form}
          onBack={() => showPage('welcome')}
          onContinue={() => showPage('lock')}
        />
      )}
      {pageName === 'lock' && <LockChoicePage onBack={() => showPage('loved-one')} />}
    </Animated.View>
  );
}

/** The form edits a person whom an unfinished onboarding saved, so no duplicate is added. */
export function OnboardingScreen(): ReactNode {
  const lovedOnes = useLovedOnes();
  return lovedOnes && <OnboardingPager savedLovedOne={lovedOnes[0]} />;
}

const styles = StyleSheet.create({ page: { flex: 1 } });
