import { getLocales } from 'expo-localization';
import { useState } from 'react';

import { useRuntime } from '@/application/runtime/runtime';
import { getSettings, updateSettings } from '@/application/settings/settings';
import { resolveSupportRegion, type SupportRegion } from '@/domain/support-region';

interface RegionSelection {
  region: SupportRegion;
  selectRegion: (region: SupportRegion) => void;
}

/** Follows the phone's region unless the writer has selected a different one. */
export function useSupportRegion(): RegionSelection {
  const runtime = useRuntime();
  const deviceRegion = resolveSupportRegion(getLocales()[0].regionCode);
  const [region, setRegion] = useState(getSettings(runtime).supportRegion ?? deviceRegion);

  function selectRegion(selectedRegion: SupportRegion): void {
    setRegion(selectedRegion);
    const supportRegion = selectedRegion === deviceRegion ? null : selectedRegion;
    // A failed write must neither block nor cover the numbers.
    updateSettings(runtime, { supportRegion }).catch(() => undefined);
  }

  return { region, selectRegion };
}
