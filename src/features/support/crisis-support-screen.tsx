import type { ReactNode } from 'react';

import { navigateBack } from '@/shared/navigation/navigate-back';

import { SupportPage } from './support-page';

export function CrisisSupportScreen(): ReactNode {
  return <SupportPage onClose={navigateBack} />;
}
