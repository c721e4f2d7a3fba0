import { Portal } from '@gorhom/portal';
import { type PropsWithChildren, type ReactNode, use, useEffect, useId } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { useBackHandler } from '@/shared/hooks/use-back-handler';
import { TRANSITION_DURATION_MS } from '@/shared/theme/metrics';
import { createStyleHook } from '@/shared/theme/theme';

import { TopLayerIdContext, useOverlay } from './overlay-context';

type ModalLayerProps = PropsWithChildren<{ label: string; onClose: () => void }>;

function LayerContent({ label, onClose, children }: ModalLayerProps): ReactNode {
  const styles = useStyles();
  const overlay = useOverlay();
  const layerId = useId();
  const isTopLayer = use(TopLayerIdContext) === layerId;
  useBackHandler(onClose);
  useEffect(() => overlay.registerModalLayer(layerId), [overlay, layerId]);

  return (
    <Animated.View
      role="dialog"
      aria-label={label}
      aria-modal={isTopLayer}
      aria-hidden={!isTopLayer}
      onAccessibilityEscape={onClose}
      entering={FadeIn.duration(TRANSITION_DURATION_MS)}
      exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        style={styles.backdrop}
        onPress={() => onClose()}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View style={styles.container}>{children}</View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

/** The base of `Sheet` and `Dialog`: a backdrop, Back handling and keyboard avoidance. */
export function ModalLayer(props: ModalLayerProps): ReactNode {
  // This runs before the portal mounts its content, so an autoFocus input keeps its focus.
  useEffect(() => Keyboard.dismiss(), []);
  // PortalHost renders its nodes without keys, so a layer would reuse the state of the one it replaces.
  const layerKey = useId();
  return (
    <Portal>
      <LayerContent key={layerKey} {...props} />
    </Portal>
  );
}

const useStyles = createStyleHook((colors) => ({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  container: { flex: 1, pointerEvents: 'box-none' },
}));
