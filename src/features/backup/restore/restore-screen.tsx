import type { ReactNode } from 'react';

import { navigateBack } from '@/shared/navigation/navigate-back';

import { RestoreFlow } from './restore-flow';

export function RestoreScreen(): ReactNode {
  return <RestoreFlow onBack={navigateBack} onRestored={navigateBack} />;
}
