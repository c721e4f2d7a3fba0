import { router } from 'expo-router';

import type { EditorTarget } from '@/application/entries/load-editor-document';

export function openEditor(target: EditorTarget = {}): void {
  router.navigate({ pathname: '/editor', params: target });
}
