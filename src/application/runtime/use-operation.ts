import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';

import { useErrorDialog } from '@/application/errors/use-error-dialog';

import { type Runtime, useRuntime } from './runtime';

/** Runs a write and then invalidates every query. Without `onError`, a failure opens a dialog. */
export function useOperation<Input = void, Result = void>(
  operation: (runtime: Runtime, input: Input) => Promise<Result>,
  callbacks?: Pick<UseMutationOptions<Result, unknown, Input>, 'onSuccess' | 'onError'>,
): UseMutationResult<Result, unknown, Input> {
  const runtime = useRuntime();
  const showErrorDialog = useErrorDialog();
  return useMutation<Result, unknown, Input>({
    mutationFn: (input) => operation(runtime, input),
    onError: showErrorDialog,
    onSettled: () => void runtime.queryClient.invalidateQueries(),
    ...callbacks,
  });
}
