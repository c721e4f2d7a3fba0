export interface ExportedFile {
  /** A `FileSystem` URI. The file is left unchanged; a missing one rejects with `NotFound`. */
  uri: string;
  /** The name that the exported copy gets: one path segment, with its extension. */
  name: string;
  mimeType: string;
}

export interface SaveFileOptions {
  /** Aborting it stops the copy, and the result is `cancelled`. */
  signal?: AbortSignal;
  /** Receives the fraction that has been written, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export type SaveFileResult = 'saved' | 'cancelled';

/** Hands files to other apps. Calls must not overlap: the system rejects a second dialog. */
export interface FileExporter {
  /**
   * Resolves when the share sheet closes, whether or not the file was sent. An Android receiver
   * can still be reading it then, so leave a staged file for `deleteTemporaryFiles`.
   */
  shareFile(file: ExportedFile): Promise<void>;
  /**
   * Copies the file to a directory that the writer picks. It never replaces an existing file, and
   * leaves no partial file after a failure or a cancellation.
   */
  saveFile(file: ExportedFile, options?: SaveFileOptions): Promise<SaveFileResult>;
}
