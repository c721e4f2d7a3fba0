import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function triggerLightHaptic(): void {
  // A phone without a vibrator rejects, which must not fail the action that the haptic marks.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
