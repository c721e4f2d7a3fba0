import { AppError } from '@/domain/app-error';
import type { Clock } from '@/infrastructure/platform/clock';
import type { TaskOptions } from '@/shared/async/task-options';

const YIELD_INTERVAL_MS = 100;

function assertNotAborted({ signal }: TaskOptions): void {
  if (signal?.aborted) throw new AppError('Cancelled', 'signal was aborted');
}

export function splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/**
 * Maps `items` in sequence, with progress and cancellation. Hashing and JSON block the JavaScript
 * thread, so it also yields to rendering and input at intervals.
 */
export async function mapWithProgress<Item, Result>(
  clock: Clock,
  items: readonly Item[],
  options: TaskOptions,
  mapItem: (item: Item, index: number) => Result | Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  let lastYieldMs = clock.getMonotonicMs();
  for (const [index, item] of items.entries()) {
    assertNotAborted(options);
    results.push(await mapItem(item, index));
    options.onProgress?.((index + 1) / items.length);
    if (clock.getMonotonicMs() - lastYieldMs >= YIELD_INTERVAL_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldMs = clock.getMonotonicMs();
    }
  }
  assertNotAborted(options);
  return results;
}
