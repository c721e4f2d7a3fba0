import { router } from 'expo-router';

import type { MemoryEditorTarget } from '@/application/memories/memory-document';

export function openLovedOne(id: string): void {
  router.navigate(`/loved-one/${id}`);
}

/** Without `id`, the form adds a loved one. */
export function openLovedOneForm(id?: string): void {
  router.navigate({ pathname: '/loved-one-form', params: { id } });
}

export function openAlbum(id: string): void {
  router.navigate(`/album/${id}`);
}

export function openPhotoViewer(id: string): void {
  router.navigate(`/photo/${id}`);
}

export function openMemoryEditor(target: MemoryEditorTarget): void {
  router.navigate({ pathname: '/memory-editor', params: target });
}
