import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from 'expo-image-manipulator';
import {
  getMediaLibraryPermissionsAsync,
  getPendingResultAsync,
  type ImagePickerResult,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { AppError, getErrorCode } from '@/domain/app-error';

import {
  getStoredPhotoSize,
  PHOTO_JPEG_QUALITY,
  type PhotoLibrary,
  type PhotoSize,
  type PickedPhoto,
} from './photo-library';

const PERMISSION_ERROR_PATTERN = /permission|SecurityException/i;
/**
 * One photo that the system cannot deliver, such as a cloud original while offline, fails the whole
 * pick. Android reports a source that does not open as a failed write.
 */
const DELIVERY_ERROR_PATTERN = /Failed to (read picked image|read a file|write a file)/;

function convertPickerError(cause: unknown): unknown {
  if (getErrorCode(cause) === 'StorageFull') return cause;
  if (PERMISSION_ERROR_PATTERN.test(String(cause))) {
    return new AppError('PermissionDenied', 'The photo picker was denied access', { cause });
  }
  if (DELIVERY_ERROR_PATTERN.test(String(cause))) {
    return new AppError('PhotoUnavailable', 'The picker could not copy a photo', { cause });
  }
  return cause;
}

function listPickedPhotos({ assets }: ImagePickerResult): PickedPhoto[] {
  return (assets ?? []).map(({ uri, fileName }, index) => ({
    uri,
    name: fileName ?? `Photo ${index + 1}`,
  }));
}

/** The system picker needs no permission, so none is requested. */
async function pickPhotos(maxCount: number): Promise<PickedPhoto[]> {
  // Android 12 and earlier always report a denial, because the manifest has no storage permission.
  if (Platform.OS === 'ios' && (await getMediaLibraryPermissionsAsync()).status === 'denied') {
    throw new AppError('PermissionDenied', 'The photo library permission status is "denied"');
  }
  try {
    const result = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      // At quality 1 the picker copies without decoding, so a corrupt file does not fail the pick.
      quality: 1,
    });
    return listPickedPhotos(result);
  } catch (error) {
    throw convertPickerError(error);
  }
}

async function readUprightSize(context: ImageManipulatorContext): Promise<PhotoSize> {
  const image = await context.renderAsync();
  const size = { width: image.width, height: image.height };
  image.release();
  return size;
}

async function saveJpeg(context: ImageManipulatorContext): Promise<string> {
  const image = await context.renderAsync();
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY })).uri;
  } finally {
    image.release();
  }
}

/** Decoding applies the EXIF orientation, and encoding from pixels drops the location. */
async function encodePhoto(uri: string): Promise<string | null> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const originalSize = await readUprightSize(context).catch(() => null);
    if (!originalSize) return null;
    const storedSize = getStoredPhotoSize(originalSize);
    if (storedSize.width < originalSize.width || storedSize.height < originalSize.height) {
      context.resize(storedSize);
    }
    return await saveJpeg(context);
  } finally {
    // A decoded 48-megapixel photo takes about 200 MB, which must not wait for garbage collection.
    context.release();
  }
}

async function getPendingPhotos(): Promise<PickedPhoto[]> {
  const result = await getPendingResultAsync();
  if (!result) return [];
  if ('code' in result) throw new Error(`The pending pick failed with code ${result.code}`);
  return listPickedPhotos(result);
}

export function createDevicePhotoLibrary(): PhotoLibrary {
  return { pickPhotos, getPendingPhotos, encodePhoto };
}
