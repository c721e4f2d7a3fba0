import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOperation } from '@/application/runtime/use-operation';
import { updateSettings, useSettings } from '@/application/settings/settings';
import { Section } from '@/shared/components/section';

import { AppearanceTile } from './appearance-tile';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System', colorSchemes: ['light', 'dark'] },
  { value: 'light', label: 'Light', colorSchemes: ['light'] },
  { value: 'dark', label: 'Dark', colorSchemes: ['dark'] },
] as const;

export function AppearanceSection(): ReactNode {
  const { appearance } = useSettings();
  const settingsUpdate = useOperation(updateSettings);
  return (
    <Section title="Appearance">
      <View role="radiogroup" aria-label="Appearance" style={styles.tiles}>
        {APPEARANCE_OPTIONS.map(({ value, ...tileProps }) => (
          <AppearanceTile
            key={value}
            {...tileProps}
            isSelected={value === appearance}
            onPress={() => settingsUpdate.mutate({ appearance: value })}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ tiles: { flexDirection: 'row', gap: 10 } });
