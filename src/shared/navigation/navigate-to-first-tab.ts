import { router } from 'expo-router';

/** Closes every pushed screen, unless one prevents its removal. */
export function navigateToFirstTab(): void {
  // dismissTo needs a stack to pop, and does not switch tabs without one.
  if (router.canDismiss()) router.dismissTo('/');
  else router.navigate('/');
}
