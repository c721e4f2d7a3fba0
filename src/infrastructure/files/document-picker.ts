import { AppError } from '@/domain/app-error';

export interface PickDocumentOptions {
  mimeTypes: string[];
  maxSizeBytes: number;
}

export interface PickedDocument {
  /** A staged copy with the original's extension, which the caller moves or deletes. */
  uri: string;
  /** The original's name, which is the writer's text. */
  name: string;
  sizeBytes: number;
}

export interface DocumentPicker {
  /**
   * Returns null if the writer cancels. Rejects with `FileTooLarge` above `maxSizeBytes`, before
   * the app copies the file. The original is never changed.
   */
  pickDocument(options: PickDocumentOptions): Promise<PickedDocument | null>;
}

export function assertSizeLimit(sizeBytes: number, maxSizeBytes: number): void {
  if (sizeBytes > maxSizeBytes) {
    throw new AppError(
      'FileTooLarge',
      `sizeBytes ${sizeBytes} exceeds maxSizeBytes ${maxSizeBytes}`,
    );
  }
}
