import type { SqlExecutor } from './sql-database';

/** Returns, for each of `promptIds`, the id of its latest entry, or `null` if it has none. */
export async function findLatestEntryIds(
  executor: SqlExecutor,
  promptIds: readonly string[],
): Promise<Record<string, string | null>> {
  const rows = await executor.queryRows<{ promptId: string; entryId: string | null }>(
    `SELECT prompts.value AS promptId,
       (SELECT entries.id FROM entries WHERE prompt_id = prompts.value
        ORDER BY created_at DESC LIMIT 1) AS entryId
     FROM json_each(?) AS prompts`,
    [JSON.stringify(promptIds)],
  );
  return Object.fromEntries(rows.map(({ promptId, entryId }) => [promptId, entryId]));
}
