import { ImageManipulator } from 'expo-image-manipulator';
import {
  getMediaLibraryPermissionsAsync,
  getPendingResultAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { createDevicePhotoLibrary } from './device-photo-library';

jest.mock('expo-image-picker', () => ({
  getMediaLibraryPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PICKER_RESULT = {
  canceled: false,
  assets: [
    { uri: 'file:///cache/a.heic', fileName: 'IMG_1.heic' },
    { uri: 'file:///cache/b.jpeg', fileName: null },
  ],
};
const EXPECTED_PHOTOS = [
  { uri: 'file:///cache/a.heic', name: 'IMG_1.heic' },
  { uri: 'file:///cache/b.jpeg', name: 'Photo 2' },
];

const photoLibrary = createDevicePhotoLibrary();

function mockDecodedImage(width, height) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: 'file:///cache/encoded.jpg' })),
  };
  const context = {
    renderAsync: jest.fn(async () => image),
    resize: jest.fn(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

beforeEach(() => {
  getMediaLibraryPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT);
});

describe('pickPhotos', () => {
  it('returns each photo with a name', async () => {
    expect(await photoLibrary.pickPhotos(50)).toEqual(EXPECTED_PHOTOS);
  });

  it('returns no photos after a cancellation', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await photoLibrary.pickPhotos(50)).toEqual([]);
  });

  it('obeys a denied permission status on iOS only', async () => {
    getMediaLibraryPermissionsAsync.mockResolvedValue({ status: 'denied' });

    const outcome = await photoLibrary.pickPhotos(50).catch((error) => error.code);

    expect(outcome).toEqual(Platform.select({ ios: 'PermissionDenied', android: EXPECTED_PHOTOS }));
  });

  it('maps a picker failure for lack of access to PermissionDenied', async () => {
    launchImageLibraryAsync.mockRejectedValue(new Error('java.lang.SecurityException: no access'));

    await expect(photoLibrary.pickPhotos(50)).rejects.toMatchObject({ code: 'PermissionDenied' });
  });

  it.each([
    'Failed to read picked image → Caused by: Cannot load representation of type public.heic',
    "Failed to write a file 'file:///cache/ImagePicker/a.jpeg'",
  ])('maps "%s" to PhotoUnavailable', async (message) => {
    launchImageLibraryAsync.mockRejectedValue(new Error(message));

    await expect(photoLibrary.pickPhotos(50)).rejects.toMatchObject({ code: 'PhotoUnavailable' });
  });

  it.each([
    'Cannot determine currently presented view controller',
    'Failed to read picked image → Caused by: there isn’t enough space',
  ])('passes on the picker failure "%s"', async (message) => {
    const error = new Error(message);
    launchImageLibraryAsync.mockRejectedValue(error);

    await expect(photoLibrary.pickPhotos(50)).rejects.toBe(error);
  });
});

describe('getPendingPhotos', () => {
  it.each([
    ['no photos without a pending result', null, []],
    ['the photos of a pending result', PICKER_RESULT, EXPECTED_PHOTOS],
  ])('returns %s', async (_description, result, expectedPhotos) => {
    getPendingResultAsync.mockResolvedValue(result);

    expect(await photoLibrary.getPendingPhotos()).toEqual(expectedPhotos);
  });
});

describe('encodePhoto', () => {
  it.each([
    [8_064, 6_048, { width: 3_600, height: 2_700 }],
    [3_024, 4_032, { width: 2_700, height: 3_600 }],
  ])('scales %i × %i down to %j', async (width, height, expectedSize) => {
    const { context } = mockDecodedImage(width, height);

    await photoLibrary.encodePhoto('file:///cache/a.heic');

    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  });

  it('re-encodes a small photo without resizing it', async () => {
    const { context, image } = mockDecodedImage(640, 480);

    expect(await photoLibrary.encodePhoto('file:///cache/a.jpg')).toBe('file:///cache/encoded.jpg');
    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.9 });
    expect(context.resize).not.toHaveBeenCalled();
  });

  it('returns null for a file that cannot be decoded', async () => {
    mockDecodedImage(0, 0).context.renderAsync.mockRejectedValue(new Error('Could not load'));

    expect(await photoLibrary.encodePhoto('file:///cache/a.jpg')).toBeNull();
  });

  it('releases the native images after a failed write', async () => {
    const { context, image } = mockDecodedImage(640, 480);
    image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

    await expect(photoLibrary.encodePhoto('file:///cache/a.jpg')).rejects.toThrow('ENOSPC');

    expect(image.release).toHaveBeenCalledTimes(2);
    expect(context.release).toHaveBeenCalledTimes(1);
  });
});
