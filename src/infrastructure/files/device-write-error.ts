import { Paths } from 'expo-file-system';

import { AppError } from '@/domain/app-error';

import { RESERVED_BYTES } from './file-system';

/**
 * Returns `StorageFull` if `requiredBytes` do not fit, and otherwise `error`. The native message
 * does not suffice: iOS localizes it, and Android omits the cause of a failed mkdir.
 */
export function classifyWriteError(error: unknown, requiredBytes: number): unknown {
  const freeBytes = Paths.availableDiskSpace;
  if (freeBytes >= requiredBytes + RESERVED_BYTES) return error;
  const message = `Writing ${requiredBytes} bytes failed with ${freeBytes} bytes free`;
  return new AppError('StorageFull', message, { cause: error });
}
