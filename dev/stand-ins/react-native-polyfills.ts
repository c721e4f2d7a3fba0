import { AccessibilityInfo, Appearance } from 'react-native';

// Browser equivalents of two React Native methods that react-native-web lacks.

Object.assign(AccessibilityInfo, {
  sendAccessibilityEvent(element: HTMLElement): void {
    // A screen reader's focus is independent of the keyboard's, which an input must keep.
    if (document.activeElement?.matches('input, textarea')) return;
    element.tabIndex = -1;
    element.style.outline = 'none';
    element.focus({ preventScroll: true });
  },
});

Object.assign(Appearance, {
  setColorScheme(scheme: string): void {
    document.documentElement.style.colorScheme = scheme === 'unspecified' ? '' : scheme;
  },
});
