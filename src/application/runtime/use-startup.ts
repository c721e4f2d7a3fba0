import { useCallback, useEffect, useState } from 'react';

import { createTaskQueue } from '@/shared/async/task-queue';

import type { Runtime } from './runtime';
import type { Services } from './services';
import { startRuntime, stopRuntime } from './start-runtime';

export type StartupState =
  | { status: 'pending' }
  | { status: 'ready'; runtime: Runtime }
  | { status: 'failed'; error: unknown };

interface Startup {
  startupState: StartupState;
  restartApp: () => void;
}

export function useStartup(services: Services): Startup {
  const [startupState, setStartupState] = useState<StartupState>({ status: 'pending' });
  const [restartCount, setRestartCount] = useState(0);
  // The queue makes one runtime stop before the next one starts.
  const [enqueueTask] = useState(createTaskQueue);

  const restartApp = useCallback(() => {
    setStartupState({ status: 'pending' });
    setRestartCount((count) => count + 1);
  }, []);

  useEffect(() => {
    const runtimePromise = enqueueTask(() => startRuntime(services, restartApp));
    runtimePromise.then(
      (runtime) => setStartupState({ status: 'ready', runtime }),
      (error: unknown) => setStartupState({ status: 'failed', error }),
    );
    return () => void enqueueTask(() => runtimePromise.then(stopRuntime));
  }, [services, enqueueTask, restartApp, restartCount]);

  return { startupState, restartApp };
}
