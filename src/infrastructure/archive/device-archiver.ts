import {
  BEST_SPEED,
  cancel,
  EncryptionMethods,
  ErrorCodes,
  listContents,
  subscribe,
  unzip,
  unzipWithPassword,
  zip,
  zipWithPassword,
} from 'react-native-zip-archive';

import { AppError, type ErrorCode } from '@/domain/app-error';
import { classifyWriteError } from '@/infrastructure/files/device-write-error';
import type { TaskOptions } from '@/shared/async/task-options';

import type { Archiver } from './archiver';

const APP_ERROR_CODES: Record<string, ErrorCode> = {
  [ErrorCodes.UNSAFE_PATH]: 'UnsafeArchivePath',
  [ErrorCodes.WRONG_PASSWORD]: 'WrongPassword',
};

/** The library strips `file://` but does not decode percent escapes. */
function convertToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

/** A truncated archive is ERR_FILE_NOT_FOUND on iOS, and one of several codes on Android. */
function classifyReadError(error: unknown): AppError {
  const { code = '' } = error as { code?: string };
  const message = `Reading the archive failed with code "${code}"`;
  return new AppError(APP_ERROR_CODES[code] ?? 'DamagedBackup', message, { cause: error });
}

/**
 * The library's own `signal` option rejects while native code is still writing, which would race
 * with the caller's cleanup. This waits for native code to stop.
 */
async function runNativeTask(
  { signal, onProgress }: TaskOptions,
  startTask: () => Promise<unknown>,
  classifyError: (error: unknown) => unknown,
): Promise<void> {
  const cancelTask = (): void => void cancel();
  const subscription = subscribe(({ progress }) => {
    // Both platforms also emit 0 after a failure.
    if (progress > 0) onProgress?.(progress);
  });
  signal?.addEventListener('abort', cancelTask);
  try {
    if (!signal?.aborted) await startTask();
  } catch (error) {
    if (!signal?.aborted) throw classifyError(error);
  } finally {
    signal?.removeEventListener('abort', cancelTask);
    subscription.remove();
  }
  if (signal?.aborted) throw new AppError('Cancelled', 'signal was aborted');
}

export function createDeviceArchiver(): Archiver {
  return {
    createArchive(archiveUri, { sourceUris, password, signal, onProgress }) {
      // Always an array: given a single directory path, iOS ignores cancellation.
      const sourcePaths = sourceUris.map(convertToPath);
      const archivePath = convertToPath(archiveUri);
      let eventCount = 0;
      // For a list of files, Android emits a progress of 1 after each file.
      const reportProgress = (fraction: number): void => {
        eventCount += 1;
        onProgress?.(Math.min(fraction, eventCount / sourcePaths.length));
      };
      return runNativeTask(
        { signal, onProgress: reportProgress },
        () =>
          password === undefined
            ? zip(sourcePaths, archivePath, { compressionLevel: BEST_SPEED })
            : zipWithPassword(sourcePaths, archivePath, password, {
                compressionLevel: BEST_SPEED,
                // The default is ZipCrypto, which is broken.
                encryptionMethod: EncryptionMethods.AES_256,
              }),
        (error) => classifyWriteError(error, 0),
      );
    },

    async listEntries(archiveUri) {
      try {
        const entries = await listContents(convertToPath(archiveUri));
        return entries.map(({ path, size, isEncrypted }) => ({
          path,
          sizeBytes: size,
          isEncrypted,
        }));
      } catch (error) {
        throw classifyReadError(error);
      }
    },

    extractArchive(archiveUri, { outputDirectoryUri, password, entryPath, ...taskOptions }) {
      const archivePath = convertToPath(archiveUri);
      const outputPath = convertToPath(outputDirectoryUri);
      const selection = { entries: entryPath === undefined ? undefined : [entryPath] };
      return runNativeTask(
        taskOptions,
        () =>
          password === undefined
            ? unzip(archivePath, outputPath, selection)
            : unzipWithPassword(archivePath, outputPath, password, selection),
        (error) => classifyWriteError(classifyReadError(error), 0),
      );
    },
  };
}
