import { Directory, File, type FileHandle, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createDeviceFileSystem } from './device-file-system';
import { classifyWriteError } from './device-write-error';
import type { ExportedFile, FileExporter, SaveFileOptions } from './file-exporter';
import { assertFileExists, type FileSystem } from './file-system';
import { appendUriPath } from './file-uri';
import { getSharedCopyDirectoryUri } from './temporary-files';

const CHUNK_BYTES = 4 * 1024 * 1024;

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    // The error code differs by platform; both messages contain this text.
    if (String(error).includes('cancelled by the user')) return null;
    throw error;
  }
}

function findUnusedName(directory: Directory, preferredName: string): string {
  // An Android document provider resolves a name conflict itself, and its URIs cannot be joined.
  if (Platform.OS === 'android') return preferredName;
  const { name: stem, ext: extension } = Paths.parse(preferredName);
  let name = preferredName;
  for (let copyNumber = 1; new File(directory, name).exists; copyNumber += 1) {
    name = `${stem} (${copyNumber})${extension}`;
  }
  return name;
}

/**
 * An Android document handle does not retain its ParcelFileDescriptor, so garbage collection can
 * close it mid-copy; append instead. On iOS an append raises an uncatchable exception on a full disk.
 */
function openWriter(file: File): Pick<FileHandle, 'writeBytes' | 'close'> {
  if (Platform.OS === 'ios') return file.open(FileMode.WriteOnly);
  let writtenBytes = 0;
  return {
    writeBytes(chunk) {
      // Append support is optional for a document provider, and some truncate instead.
      const append = writtenBytes > 0;
      file.write(chunk, { append });
      writtenBytes += chunk.length;
      if (append && file.size !== writtenBytes) {
        throw new Error(`file.size is ${file.size} after writing ${writtenBytes} bytes`);
      }
    },
    close: () => undefined,
  };
}

/** `File.copy` has no progress or cancellation, and deletes an Android document to overwrite it. */
async function copyInChunks(
  source: File,
  destination: File,
  { signal, onProgress }: SaveFileOptions,
): Promise<void> {
  const totalBytes = source.size;
  const reader = source.open(FileMode.ReadOnly);
  try {
    const writer = openWriter(destination);
    try {
      let copiedBytes = 0;
      while (copiedBytes < totalBytes) {
        if (signal?.aborted) throw new Error('signal was aborted');
        const chunk = reader.readBytes(Math.min(CHUNK_BYTES, totalBytes - copiedBytes));
        if (chunk.length === 0)
          throw new Error(`source ended at ${copiedBytes} of ${totalBytes} bytes`);
        writer.writeBytes(chunk);
        copiedBytes += chunk.length;
        onProgress?.(copiedBytes / totalBytes);
        // File handles are synchronous; yield so that rendering and input continue.
        await new Promise((resolve) => setTimeout(resolve, 0));
      }
    } finally {
      writer.close();
    }
  } finally {
    reader.close();
  }
}

/** The share sheet takes the name and, on iOS, the type from the file's own name. */
async function stageUnderExportName(
  fileSystem: FileSystem,
  { uri, name }: ExportedFile,
): Promise<string> {
  if (new File(uri).name === name) return uri;
  const directoryUri = getSharedCopyDirectoryUri(fileSystem, uri);
  const stagedUri = appendUriPath(directoryUri, name);
  await fileSystem.createDirectory(directoryUri);
  await fileSystem.deleteFile(stagedUri);
  await fileSystem.copyFile(uri, stagedUri);
  return stagedUri;
}

export function createDeviceFileExporter(): FileExporter {
  const fileSystem = createDeviceFileSystem();

  return {
    async shareFile(file) {
      await assertFileExists(fileSystem, file.uri);
      await shareAsync(await stageUnderExportName(fileSystem, file), { mimeType: file.mimeType });
    },

    async saveFile({ uri, name, mimeType }, options = {}) {
      await assertFileExists(fileSystem, uri);
      const directory = await pickDirectory();
      if (directory === null) return 'cancelled';

      const source = new File(uri);
      let destination: File | undefined;
      try {
        destination = directory.createFile(findUnusedName(directory, name), mimeType);
        await copyInChunks(source, destination, options);
        return 'saved';
      } catch (error) {
        if (destination?.exists) destination.delete();
        if (options.signal?.aborted) return 'cancelled';
        throw classifyWriteError(error, source.size);
      }
    },
  };
}
