import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { AccessibilityInfo } from 'react-native';

import { renderLockedApp, unlockApp } from '@test/helpers/lock-actions';
import { failStatements, listStoredMemories, LOVED_ONE } from '@test/helpers/memorial';
import { createPhotoMemories } from '@test/helpers/memorial-records';
import { restartApp } from '@test/helpers/render-app';
import { openLovedOnePage, pressButtons, renderLovedOnePage } from '@test/helpers/render-memorial';
import { pressButton, runAction, typeText } from '@test/helpers/user-actions';

function renderPhotos(photoCount, options = {}) {
  return renderLovedOnePage({
    memoryItems: createPhotoMemories(LOVED_ONE.id, photoCount),
    ...options,
  });
}

function countMountedPhotos() {
  return screen.queryAllByLabelText(/^Photo: /).length;
}

describe('adding photos', () => {
  it('names an unreadable photo and keeps the others', async () => {
    const { photoLibrary } = await renderLovedOnePage();
    photoLibrary.selectedNames = ['first.heic', 'corrupt.jpg', 'third.png'];

    await pressButtons('Add a memory', /^Add photos/);
    expect(screen.getByText(/couldn’t read corrupt\.jpg/)).toBeOnTheScreen();

    await pressButton('OK');
    expect(countMountedPhotos()).toBe(2);
  });

  it('shows which photo is being added', async () => {
    const { photoLibrary } = await renderLovedOnePage();
    photoLibrary.selectedNames = ['first.jpg', 'second.jpg'];
    jest
      .spyOn(photoLibrary, 'encodePhoto')
      .mockResolvedValueOnce(null)
      .mockReturnValueOnce(new Promise(() => {}));

    await pressButtons('Add a memory', /^Add photos/);

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
  });

  it('says "Not enough space" when storage is full', async () => {
    const services = await renderLovedOnePage();
    services.photoLibrary.selectedNames = ['first.jpg'];
    await failStatements(services, 'INSERT', 'memory_items');

    await pressButtons('Add a memory', /^Add photos/);

    expect(screen.getByText('Not enough space')).toBeOnTheScreen();
  });

  it('shows existing photos without Premium, and opens the Paywall for new ones', async () => {
    await renderPhotos(2, { billingMode: 'loaded' });
    expect(countMountedPhotos()).toBe(2);

    await pressButtons('Add a memory', /^Add photos/);

    expect(screen.getByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
  });

  it('adds the photos of an interrupted pick at the next launch', async () => {
    const services = await renderLovedOnePage();
    jest.spyOn(services.photoLibrary, 'pickPhotos').mockReturnValue(new Promise(() => {}));
    await pressButtons('Add a memory', /^Add photos/);

    services.photoLibrary.pendingNames = ['first.jpg'];
    await restartApp(services);
    await openLovedOnePage();

    expect(countMountedPhotos()).toBe(1);
  });

  it('deletes the temporary files of an earlier launch only after the unlock', async () => {
    const services = await renderLockedApp();
    services.fileSystem.seedFile('file:///app/Caches/Print/summary.pdf');

    await unlockApp(services);

    expect(services.fileSystem.listFileUris()).toEqual([]);
  });
});

describe('viewing photos', () => {
  it('mounts only the photos near the screen', async () => {
    await renderPhotos(1_000);

    expect(countMountedPhotos()).toBeGreaterThan(0);
    expect(countMountedPhotos()).toBeLessThan(40);
  });

  it('loads a photo from the new path after the document directory moves', async () => {
    const services = await renderPhotos(1);

    services.fileSystem.moveDocumentDirectory('file:///updated-app/Documents');
    await restartApp(services);
    await openLovedOnePage();

    const { uri } = screen.UNSAFE_getByType(Image).props.source;
    expect(services.fileSystem.listFileUris('file:///updated-app/Documents')).toEqual([uri]);
  });

  it('keeps photos out of the disk cache', async () => {
    await renderPhotos(1);

    expect(screen.UNSAFE_getByType(Image).props.cachePolicy).toBe('memory');
  });

  it('shows a placeholder for a photo that fails to load, and keeps its row', async () => {
    const services = await renderPhotos(1);
    await pressButton('Photo: Photo 1');

    await runAction(() =>
      fireEvent(screen.getByLabelText('Photo 1'), 'error', {
        nativeEvent: { error: 'No such file' },
      }),
    );

    expect(screen.getByText('This photo won’t open')).toBeOnTheScreen();
    expect(await listStoredMemories(services)).toHaveLength(1);
  });

  it('announces the next photo to the screen reader', async () => {
    await renderPhotos(2);

    await pressButtons('Photo: Photo 1', 'Next photo');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Photo 2, 2 of 2');
  });

  it('captions the photo that is showing', async () => {
    const services = await renderPhotos(2);

    await pressButtons('Photo: Photo 1', 'Next photo', 'Options for this photo', 'Edit caption');
    await typeText('Caption', 'At the lake');
    await pressButton('Save');

    expect(await listStoredMemories(services)).toMatchObject([
      { caption: 'Photo 1' },
      { caption: 'At the lake' },
    ]);
  });

  it('reports a failed share after its menu has closed', async () => {
    const { fileExporter } = await renderPhotos(1);
    jest.spyOn(fileExporter, 'shareFile').mockRejectedValue(new Error('ENOSPC'));

    await pressButtons('Photo: Photo 1', 'Options for this photo', 'Share');

    expect(screen.getByText('Not enough space')).toBeOnTheScreen();
  });

  it('shows the next photo after a deletion', async () => {
    await renderPhotos(3);

    await pressButtons('Photo: Photo 2', 'Options for this photo', 'Delete', 'Delete photo');

    expect(screen.getByText('Photo 3')).toBeOnTheScreen();
    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });

  it('returns to the page after the last photo is deleted', async () => {
    await renderPhotos(1);

    await pressButtons('Photo: Photo 1', 'Options for this photo', 'Delete', 'Delete photo');

    expect(screen.getByRole('button', { name: 'Keep a memory' })).toBeOnTheScreen();
  });
});
