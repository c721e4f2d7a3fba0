import { router } from 'expo-router';

import type { ProgramId } from '@/domain/program';

export function openProgram(id: ProgramId): void {
  router.navigate({ pathname: '/programs/[id]', params: { id } });
}
