import { router } from 'expo-router';

export function openSupport(): void {
  router.navigate('/support');
}
