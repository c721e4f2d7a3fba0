import { type ErrorCode, getErrorCode } from '@/domain/app-error';
import { MAX_EMOTION_COUNT } from '@/domain/mood-log';

export interface ErrorMessage {
  title: string;
  message: string;
}

export const ERROR_MESSAGES: Record<ErrorCode, ErrorMessage> = {
  BackupTooLarge: {
    title: 'This backup needs more room',
    message:
      'It holds more than this phone has space for. Free up some room, then try again. Your journal is unchanged.',
  },
  Cancelled: { title: 'That was canceled', message: 'Nothing has changed. You can try again.' },
  DamagedBackup: {
    title: 'This backup is damaged or incomplete',
    message:
      'It may have been cut off while copying, or changed since it was made. Download or copy it again, or try another backup. Your journal is unchanged.',
  },
  EmptyFile: {
    title: 'That file is empty',
    message:
      'It may not have finished saving or downloading. Save it again, then choose the new copy.',
  },
  EraseIncomplete: {
    title: 'Erasing didn’t finish',
    message: 'Some of your data may still be on this phone. Try again to remove the rest.',
  },
  FileTooLarge: { title: 'That file is too large', message: 'Choose a smaller one.' },
  InvalidBackupRecord: {
    title: 'Part of this backup can’t be read',
    message:
      'Something in it isn’t as Rosemary wrote it, so nothing was restored. Try the original file, or another backup.',
  },
  MicrophoneUnavailable: {
    title: 'The microphone isn’t available',
    message: 'A call or another app may be using it. Try again in a moment.',
  },
  NewerBackupFormat: {
    title: 'This backup is from a newer Rosemary',
    message: 'Update the app, then try again. The backup and your journal are unchanged.',
  },
  NewerSchema: {
    title: 'Rosemary needs an update',
    message:
      'Your journal was last opened with a newer version. It is safe, and will open once you update the app.',
  },
  NotABackup: {
    title: 'That isn’t a Rosemary backup',
    message:
      'Look for a ZIP file whose name starts with “Rosemary backup”. If it is inside another ZIP, unzip that one first.',
  },
  NotFound: { title: 'This is no longer here', message: 'It may have been deleted.' },
  Offline: { title: 'You’re offline', message: 'Check your connection and try again.' },
  PasscodeRequired: {
    title: 'This phone has no passcode',
    message:
      'The lock uses your phone’s own passcode. Set one in your phone’s settings, then turn on the lock.',
  },
  PermissionDenied: {
    title: 'Rosemary needs your permission',
    message: 'You can allow it in your phone’s settings.',
  },
  PhotoUnavailable: {
    title: 'A photo couldn’t be loaded',
    message:
      'It may be in your cloud library and not on this phone, so nothing was added. Connect to the internet and try again, or leave that photo out.',
  },
  PremiumRequired: {
    title: 'This is part of Premium',
    message: 'Everything you have already kept is safe.',
  },
  QuotaExceeded: {
    title: 'No free entries left this month',
    message: 'You can still write. Your words will be kept as a draft.',
  },
  ReadableCopySelected: {
    title: 'That is a readable copy',
    message:
      'It opens on a computer, but can’t be restored. Look for a file whose name starts with “Rosemary backup”.',
  },
  RecordingFailed: {
    title: 'That take wasn’t recorded',
    message: 'Your phone stopped the microphone. Any earlier takes are safe.',
  },
  StorageFull: {
    title: 'Not enough space',
    message: 'Free up some room on your phone, then try again.',
  },
  TooManyEmotions: {
    title: `Up to ${MAX_EMOTION_COUNT} feelings a day`,
    message: 'Unselect one to choose another.',
  },
  UnplayableAudio: {
    title: 'This phone can’t play that file',
    message:
      'It may be damaged, or not in an audio format that this phone knows. Your original is unchanged. Try an M4A, MP3 or WAV copy.',
  },
  Unknown: { title: 'That didn’t work', message: 'Nothing has been lost. Please try again.' },
  UnlockFailed: {
    title: 'Your phone couldn’t confirm it’s you',
    message: 'Try again, or use your phone’s passcode.',
  },
  UnlockLockout: {
    title: 'Too many attempts',
    message: 'Wait a moment, then try again with your phone’s passcode.',
  },
  UnsafeArchivePath: {
    title: 'This file isn’t safe to open',
    message:
      'It would put files outside your journal, which a Rosemary backup never does. Nothing was opened.',
  },
  WrongPassword: {
    title: 'That password doesn’t open this backup',
    message: 'Check capital letters and spaces, then try again.',
  },
};

/** Returns the words that the writer sees for `error`. */
export function getErrorMessage(error: unknown): ErrorMessage {
  return ERROR_MESSAGES[getErrorCode(error)];
}
