import type { ReactNode } from 'react';

import { Button } from '@/shared/components/button';

export function SupportLink({ onPress }: { onPress: () => void }): ReactNode {
  return <Button label="Need to talk to someone now?" tone="plain" isCompact onPress={onPress} />;
}
