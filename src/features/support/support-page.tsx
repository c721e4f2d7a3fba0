import type { ReactNode } from 'react';

import { CRISIS_LINES, SUPPORT_REGION_LABELS } from '@/content/crisis-lines';
import { Screen } from '@/shared/components/screen';
import { ScreenHeader } from '@/shared/components/screen-header';
import { Section } from '@/shared/components/section';

import { BreathingGuide } from './breathing-guide';
import { CrisisLineCard } from './crisis-line-card';
import { EmergencyCard } from './emergency-card';
import { GroundingExercise } from './grounding-exercise';
import { RegionSelector } from './region-selector';
import { UnlistedRegionCard } from './unlisted-region-card';
import { useSupportRegion } from './use-support-region';

/**
 * The lock screen also renders this page, outside the navigator and the overlay host. It must read
 * no journal content and use no route, sheet, dialog or toast.
 */
export function SupportPage({ onClose }: { onClose: () => void }): ReactNode {
  const { region, selectRegion } = useSupportRegion();
  const crisisLine = CRISIS_LINES[region];
  return (
    // The key resets the scroll offset and any failure notice when the numbers change.
    <Screen key={region} header={<ScreenHeader title="Support" onBack={onClose} />}>
      {crisisLine ? (
        <>
          <CrisisLineCard crisisLine={crisisLine} regionLabel={SUPPORT_REGION_LABELS[region]} />
          <EmergencyCard phoneNumber={crisisLine.emergencyNumber} />
        </>
      ) : (
        <UnlistedRegionCard />
      )}
      <RegionSelector selectedRegion={region} onSelect={selectRegion} />
      <Section title="For the next few minutes">
        <BreathingGuide />
        <GroundingExercise />
      </Section>
    </Screen>
  );
}
