export type ErrorCode =
  | 'BackupTooLarge'
  | 'Cancelled'
  | 'DamagedBackup'
  | 'EmptyFile'
  | 'EraseIncomplete'
  | 'FileTooLarge'
  | 'InvalidBackupRecord'
  | 'MicrophoneUnavailable'
  | 'NewerBackupFormat'
  | 'NewerSchema'
  | 'NotABackup'
  | 'NotFound'
  | 'Offline'
  | 'PasscodeRequired'
  | 'PermissionDenied'
  | 'PhotoUnavailable'
  | 'PremiumRequired'
  | 'QuotaExceeded'
  | 'ReadableCopySelected'
  | 'RecordingFailed'
  | 'StorageFull'
  | 'TooManyEmotions'
  | 'Unknown'
  | 'UnlockFailed'
  | 'UnlockLockout'
  | 'UnplayableAudio'
  | 'UnsafeArchivePath'
  | 'WrongPassword';

/** A failure that the app can explain. `message` is technical and never holds journal content. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

// Native libraries report a full disk only in the message: SQLITE_FULL, ENOSPC or
// NSFileWriteOutOfSpaceError (640).
const STORAGE_FULL_PATTERN =
  /database or disk is full|ENOSPC|No space left|NSCocoaErrorDomain Code=640|out of space|enough space/i;

export function getErrorCode(error: unknown): ErrorCode {
  if (error instanceof AppError) return error.code;
  return STORAGE_FULL_PATTERN.test(String(error)) ? 'StorageFull' : 'Unknown';
}
