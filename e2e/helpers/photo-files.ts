import { pressButton } from './controls';

export const UNREADABLE_PHOTO = {
  name: 'IMG_0042.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('not an image'),
};

/** Returns a screenshot as a file for the picker. */
export async function createPhotoFile(page) {
  return { name: 'screen.png', mimeType: 'image/png', buffer: await page.screenshot() };
}

export async function addPhotos(page, files) {
  await pressButton(page, 'Add a memory');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Add photos/);
  await (await fileChooser).setFiles(files);
}
