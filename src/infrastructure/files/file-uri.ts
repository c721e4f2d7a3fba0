/** Appends an unencoded, slash-separated `relativePath`, which cannot leave `directoryUri`. */
export function appendUriPath(directoryUri: string, relativePath: string): string {
  const segments = relativePath.split('/');
  if (segments.some((segment) => ['', '.', '..'].includes(segment))) {
    throw new RangeError('relativePath must not contain an empty, "." or ".." segment');
  }
  return [directoryUri, ...segments.map(encodeURIComponent)].join('/');
}

/** Returns an extension that `mediaPathSchema` accepts: lowercase, or `bin` if there is none. */
export function getFileExtension(nameOrUri: string): string {
  return /\.([a-z0-9]{1,8})$/.exec(nameOrUri.toLowerCase())?.[1] ?? 'bin';
}
