import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/shared/components/button';

/** A `Button` with a larger touch target. */
export function ContactButton(props: Omit<ComponentProps<typeof Button>, 'style'>): ReactNode {
  return <Button {...props} style={styles.button} />;
}

const styles = StyleSheet.create({ button: { minHeight: 60 } });
