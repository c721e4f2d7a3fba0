import { useEffect, useRef, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import type { Runtime } from '@/application/runtime/runtime';
import { useOperation } from '@/application/runtime/use-operation';
import { getErrorCode } from '@/domain/app-error';
import type { TaskOptions } from '@/shared/async/task-options';

export interface OperationProgress {
  isPending: boolean;
  isCancelling: boolean;
  /** Holds whole percents outside React state, so that progress renders only the bar. */
  percentStore: StoreApi<number>;
  cancelOperation: () => void;
}

interface OperationCallbacks<Result> {
  onSuccess: (result: Result) => void;
  onError: (error: unknown) => void;
  onCancel?: () => void;
}

/** `useOperation` with progress and cancellation. Unmounting cancels it. */
export function useCancellableOperation<Input, Result>(
  operation: (runtime: Runtime, input: Input, options: TaskOptions) => Promise<Result>,
  { onSuccess, onError, onCancel }: OperationCallbacks<Result>,
): OperationProgress & { startOperation: (input: Input) => void } {
  const controllerRef = useRef<AbortController>(null);
  const [percentStore] = useState(() => createStore<number>(() => 0));
  const [isCancelling, setIsCancelling] = useState(false);
  const { mutate, isPending } = useOperation(
    (runtime, input: Input) =>
      operation(runtime, input, {
        signal: controllerRef.current?.signal,
        onProgress: (fraction) => percentStore.setState(Math.floor(fraction * 100)),
      }).finally(() => (controllerRef.current = null)),
    {
      onSuccess: (result) => onSuccess(result),
      onError: (error) => (getErrorCode(error) === 'Cancelled' ? onCancel?.() : onError(error)),
    },
  );

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    isPending,
    isCancelling,
    percentStore,
    startOperation(input) {
      // A second tap can arrive before isPending renders.
      if (controllerRef.current) return;
      controllerRef.current = new AbortController();
      percentStore.setState(0);
      setIsCancelling(false);
      mutate(input);
    },
    cancelOperation() {
      setIsCancelling(true);
      controllerRef.current?.abort();
    },
  };
}
