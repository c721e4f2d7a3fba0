/** The longer side of a stored photo: 12 inches at 300 dpi. */
export const MAX_PHOTO_SIDE_PX = 3_600;
export const PHOTO_JPEG_QUALITY = 0.9;

export interface PhotoSize {
  width: number;
  height: number;
}

export interface PickedPhoto {
  /** A copy in the cache directory, in its original format and with its metadata. */
  uri: string;
  name: string;
}

export interface PhotoLibrary {
  /** Returns no photos after a cancellation. Rejects with `PermissionDenied` without access. */
  pickPhotos(maxCount: number): Promise<PickedPhoto[]>;
  /** Returns, once, the result of a pick during which Android destroyed the activity. */
  getPendingPhotos(): Promise<PickedPhoto[]>;
  /**
   * Writes an upright JPEG of `getStoredPhotoSize`, without metadata, to the cache directory.
   * Returns its URI, or null if the file at `uri` cannot be decoded.
   */
  encodePhoto(uri: string): Promise<string | null>;
}

/** Scales down to `MAX_PHOTO_SIDE_PX`, and never up. */
export function getStoredPhotoSize({ width, height }: PhotoSize): PhotoSize {
  const scale = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(width, height));
  const scaleSide = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: scaleSide(width), height: scaleSide(height) };
}
