import type { ReactNode } from 'react';

import { Button } from '@/shared/components/button';
import { Dialog } from '@/shared/components/dialog';
import { useRouteChangeListener } from '@/shared/navigation/use-route-change-listener';

import type { DialogOptions } from './overlay-context';

/** The dialog behind `showDialog`. Every button closes it. */
export function ActionDialog({
  actions = [],
  dismissLabel,
  ...dialogProps
}: DialogOptions & { onClose: () => void }): ReactNode {
  useRouteChangeListener(() => {
    // The actions apply to the screen that opened the dialog.
    if (actions.length > 0) dialogProps.onClose();
  });
  return (
    <Dialog {...dialogProps}>
      {actions.map(({ label, tone, onPress }) => (
        <Button
          key={label}
          label={label}
          tone={tone}
          onPress={() => {
            dialogProps.onClose();
            onPress();
          }}
        />
      ))}
      <Button label={dismissLabel} tone="neutral" onPress={dialogProps.onClose} />
    </Dialog>
  );
}
