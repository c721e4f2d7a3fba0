/** The part of a source map that lists the bundled files. */
export interface SourceMap {
  /** Metro writes each path relative to the repository root, with a leading slash. */
  sources: string[];
}

const ENTRY_SOURCE = '/index.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|benchmark)\/|^\/(app|src)\/.*\.test\.tsx?$/;

/** Returns the files of `sourceMap` that must not be in a release bundle. */
export function findDevelopmentSources({ sources }: SourceMap): string[] {
  // With another path format the pattern would match nothing, and every bundle would pass.
  if (!sources.includes(ENTRY_SOURCE)) throw new Error(`sources must include "${ENTRY_SOURCE}"`);
  return sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
}
