import type { ReactNode } from 'react';

import { useOperation } from '@/application/runtime/use-operation';
import { updateSettings, useSettings } from '@/application/settings/settings';
import { SwitchRow } from '@/shared/components/switch-row';

export function PastMemoryRow(): ReactNode {
  const { pastMemoryEnabled } = useSettings();
  const { mutate: saveSettings } = useOperation(updateSettings);
  return (
    <SwitchRow
      icon="history"
      label="Looking back"
      description="An earlier memory or entry on Today, closed until you open it"
      value={pastMemoryEnabled}
      onChange={(isEnabled) => saveSettings({ pastMemoryEnabled: isEnabled })}
    />
  );
}
