import { PortalHost, PortalProvider } from '@gorhom/portal';
import { type PropsWithChildren, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionDialog } from './action-dialog';
import { useIsCovered } from './covered-context';
import {
  type DialogOptions,
  OverlayContext,
  type OverlayController,
  TopLayerIdContext,
} from './overlay-context';
import { Toast } from './toast';

/** Renders every sheet, dialog and toast inside the view tree, where the lock can cover them. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const [dialog, setDialog] = useState<DialogOptions | null>(null);
  const [toast, setToast] = useState<{ id: number; message: string } | null>(null);
  const [layerIds, setLayerIds] = useState<string[]>([]);
  const isCovered = useIsCovered();

  const controller = useMemo<OverlayController>(
    () => ({
      showDialog: setDialog,
      showToast: (message) => setToast((previous) => ({ id: (previous?.id ?? 0) + 1, message })),
      registerModalLayer: (layerId) => {
        setLayerIds((ids) => [...ids, layerId]);
        return () => setLayerIds((ids) => ids.filter((id) => id !== layerId));
      },
    }),
    [],
  );

  return (
    <OverlayContext value={controller}>
      <PortalProvider shouldAddRootHost={false}>
        {/* Without collapsable={false}, a change of aria-hidden would reparent the native views. */}
        <View collapsable={false} aria-hidden={layerIds.length > 0} style={styles.content}>
          {children}
        </View>
        {dialog && <ActionDialog {...dialog} onClose={() => setDialog(null)} />}
        <TopLayerIdContext value={layerIds.at(-1)}>
          <PortalHost name="root" />
        </TopLayerIdContext>
        {toast && !isCovered && (
          <Toast key={toast.id} message={toast.message} onTimeout={() => setToast(null)} />
        )}
      </PortalProvider>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
