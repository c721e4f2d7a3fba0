import { useCallback, useEffect, useState } from 'react';

import { createTaskQueue } from '@/shared/async/task-queue';

import type { Runtime, StartupOptions } from './runtime';
import type { Services } from './services';
import { startRuntime, stopRuntime } from './start-runtime';

export type StartupState =
  | { status: 'pending' }
  | { status: 'ready'; runtime: Runtime }
  | { status: 'failed'; error: unknown };

interface Startup {
  startupState: StartupState;
  /** Repeats a failed startup with the same options. */
  retryStartup: () => void;
}

export function useStartup(services: Services): Startup {
  const [startupState, setStartupState] = useState<StartupState>({ status: 'pending' });
  // Each restart stores a new object, which runs the effect again.
  const [options, setOptions] = useState<StartupOptions>({});
  // The queue makes one runtime stop before the next one starts.
  const [enqueueTask] = useState(createTaskQueue);

  const restartApp = useCallback((nextOptions?: StartupOptions) => {
    setStartupState({ status: 'pending' });
    setOptions({ ...nextOptions });
  }, []);

  useEffect(() => {
    let isCurrent = true;
    const runtimePromise = enqueueTask(() => startRuntime(services, restartApp, options));
    runtimePromise.then(
      (runtime) => isCurrent && setStartupState({ status: 'ready', runtime }),
      (error: unknown) => isCurrent && setStartupState({ status: 'failed', error }),
    );
    return () => {
      isCurrent = false;
      void enqueueTask(() => runtimePromise.then(stopRuntime));
    };
  }, [services, enqueueTask, restartApp, options]);

  return { startupState, retryStartup: () => restartApp(options) };
}
