import { router } from 'expo-router';

/** Without `lovedOneId`, the screen lists every loved one. */
export function openAnniversaries(lovedOneId?: string): void {
  router.navigate({ pathname: '/anniversaries', params: { lovedOneId } });
}
