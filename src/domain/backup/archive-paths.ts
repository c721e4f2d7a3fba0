import { AppError } from '@/domain/app-error';

import { JOURNAL_PAGE_FILE_NAME, MANIFEST_FILE_NAME } from './backup-format';

/** Matches an absolute path, a drive letter or a `..` segment, with either separator. */
const UNSAFE_PATH_PATTERN = /^[/\\]|^[a-z]:|(^|[/\\])\.\.([/\\]|$)/i;

/** Finds the file at any depth, because zipping a backup again can wrap it in a directory. */
function findFilePaths(entryPaths: readonly string[], fileName: string): string[] {
  return entryPaths.filter((path) => path === fileName || path.endsWith(`/${fileName}`));
}

/** Returns the manifest's path, or throws the error that says why the archive is not one backup. */
export function findManifestPath(entryPaths: readonly string[]): string {
  if (entryPaths.some((path) => UNSAFE_PATH_PATTERN.test(path))) {
    throw new AppError('UnsafeArchivePath', 'entryPaths has a path outside the archive');
  }
  const manifestPaths = findFilePaths(entryPaths, MANIFEST_FILE_NAME);
  const [manifestPath] = manifestPaths;
  if (manifestPath !== undefined && manifestPaths.length === 1) return manifestPath;
  if (findFilePaths(entryPaths, JOURNAL_PAGE_FILE_NAME).length > 0) {
    throw new AppError('ReadableCopySelected', `entryPaths has ${JOURNAL_PAGE_FILE_NAME}`);
  }
  throw new AppError('NotABackup', `entryPaths has ${manifestPaths.length} manifests, expected 1`);
}
