import type { ReactNode } from 'react';

import { disableLock, enableLock, lockJournal } from '@/application/lock/lock-operations';
import { useRuntime } from '@/application/runtime/runtime';
import { useOperation } from '@/application/runtime/use-operation';
import { useSettings } from '@/application/settings/settings';
import { ListRow } from '@/shared/components/list-row';
import { SwitchRow } from '@/shared/components/switch-row';

export function LockRows(): ReactNode {
  const runtime = useRuntime();
  const { lockEnabled } = useSettings();
  const enableOperation = useOperation(enableLock);
  const disableOperation = useOperation(disableLock);
  const toggleOperation = lockEnabled ? disableOperation : enableOperation;
  return (
    <>
      <SwitchRow
        icon="lock"
        label="Lock the journal"
        description={lockEnabled ? 'Locks after a minute away' : undefined}
        value={lockEnabled}
        onChange={() => toggleOperation.mutate()}
      />
      {lockEnabled && (
        <ListRow
          icon="key"
          label="Lock now"
          accessory={null}
          onPress={() => lockJournal(runtime)}
        />
      )}
    </>
  );
}
