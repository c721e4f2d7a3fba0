import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { requestUnlock, requestUnlockWithoutPasscode } from '@/application/lock/lock-operations';
import { useRuntime } from '@/application/runtime/runtime';
import type { AuthenticationResult } from '@/infrastructure/platform/authenticator';

export interface UnlockPrompt {
  /** Null until a prompt has ended. */
  lastResult: AuthenticationResult | null;
  startPrompt: () => void;
}

/** Prompts once by itself when the app is active, and afterwards only through `startPrompt`. */
export function useUnlockPrompt(): UnlockPrompt {
  const runtime = useRuntime();
  const [lastResult, setLastResult] = useState<AuthenticationResult | null>(null);
  const shouldAutoPrompt = useStore(
    runtime.lockStore,
    (state) => state.isAutoPromptPending && state.isAppActive,
  );

  useEffect(() => {
    if (shouldAutoPrompt) void requestUnlock(runtime).then(setLastResult);
  }, [runtime, shouldAutoPrompt]);

  function startPrompt(): void {
    const sendRequest = lastResult === 'no-passcode' ? requestUnlockWithoutPasscode : requestUnlock;
    void sendRequest(runtime).then(setLastResult);
  }

  return { lastResult, startPrompt };
}
