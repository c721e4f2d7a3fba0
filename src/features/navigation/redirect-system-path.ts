import { navigateToFirstTab } from '@/shared/navigation/navigate-to-first-tab';

const ROOT_URL_PATTERN = /^\w+:\/*$/;

/**
 * Returns the URL that Expo Router should open, or `null` if it is handled here. The router applies
 * a URL without emitting `beforeRemove`, so the widget's URL would close a form with unsaved text.
 */
export function redirectSystemPath(intent: { path: string; initial: boolean }): string | null {
  if (intent.initial || !ROOT_URL_PATTERN.test(intent.path)) return intent.path;
  navigateToFirstTab();
  return null;
}
