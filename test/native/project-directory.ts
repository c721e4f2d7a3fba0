import { readdirSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const GENERATED_ENTRY_NAMES = ['.expo', '.git', 'android', 'build', 'ios', 'node_modules'];

/** Lists the top-level files and directories that no tool generates. */
export function listSourceEntries() {
  return readdirSync(PROJECT_DIRECTORY, { withFileTypes: true }).filter(
    ({ name }) => !GENERATED_ENTRY_NAMES.includes(name),
  );
}
