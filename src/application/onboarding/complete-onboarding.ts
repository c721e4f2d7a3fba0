import { enableLock } from '@/application/lock/lock-operations';
import type { Runtime } from '@/application/runtime/runtime';
import { updateSettings } from '@/application/settings/settings';
import type { Settings } from '@/domain/settings';

/** Changes nothing if the writer cancels the unlock check. */
export async function completeOnboarding(
  runtime: Runtime,
  { lockEnabled }: Pick<Settings, 'lockEnabled'>,
): Promise<void> {
  if (lockEnabled) await enableLock(runtime, { onboardingCompleted: true });
  else await updateSettings(runtime, { lockEnabled, onboardingCompleted: true });
}
