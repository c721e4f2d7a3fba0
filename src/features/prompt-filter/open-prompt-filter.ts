import { router } from 'expo-router';

export function openPromptFilter(): void {
  router.navigate('/prompts');
}
