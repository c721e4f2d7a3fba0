import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/shared/theme/metrics';
import type { Tone } from '@/shared/theme/tones';

import { ActionSheet, type SheetAction } from './action-sheet';
import { IconButton } from './icon-button';

interface MenuButtonProps {
  /** The name that a screen reader speaks. */
  label: string;
  title: string;
  actions: readonly SheetAction[];
  tone?: Tone;
}

/** The menu at a card's top right. Its touch target extends into the card's padding. */
export function MenuButton({ label, title, actions, tone = 'muted' }: MenuButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="more"
        label={label}
        tone={tone}
        style={styles.button}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginVertical: -14, marginRight: -SPACING.md },
});
