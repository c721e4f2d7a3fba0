import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { CACHE_URI, disk, resetDisk } from '@test/mocks/expo-file-system.mock';

import { createDevicePdfExporter } from './device-pdf-exporter';

jest.mock('expo-file-system', () =>
  jest.requireActual('@test/mocks/expo-file-system.mock').loadExpoFileSystem(),
);
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const DOCUMENT = { html: '<head></head><body>Text</body>', baseName: 'Summary' };
const PRINTED_URI = `${CACHE_URI}/Print/1234.pdf`;
const exporter = createDevicePdfExporter();

beforeEach(() => {
  resetDisk();
  getLocales.mockReturnValue([{ regionCode: 'US' }]);
  printToFileAsync.mockReset().mockResolvedValue({ uri: PRINTED_URI, numberOfPages: 1 });
});

it('returns the printed file with its export name', async () => {
  expect(await exporter.createPdf(DOCUMENT)).toEqual({
    uri: PRINTED_URI,
    name: 'Summary.pdf',
    mimeType: 'application/pdf',
  });
});

it.each([
  ['US', 612, 792],
  ['CA', 612, 792],
  ['GB', 595, 842],
  [null, 595, 842],
])('prints for region %s on %i × %i points', async (regionCode, width, height) => {
  getLocales.mockReturnValue([{ regionCode }]);

  await exporter.createPdf(DOCUMENT);

  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width, height }));
});

it('sets the margins once, where the platform reads them', async () => {
  const expectedOptions = {
    ios: { html: DOCUMENT.html, margins: { top: 48, right: 48, bottom: 48, left: 48 } },
    android: {
      html: '<head><style>@page { size: 612pt 792pt; margin: 48pt; }</style></head><body>Text</body>',
      textZoom: 100,
    },
  }[Platform.OS];

  await exporter.createPdf(DOCUMENT);

  expect(printToFileAsync).toHaveBeenCalledWith({ width: 612, height: 792, ...expectedOptions });
});

it('reports a failure on a full disk as StorageFull', async () => {
  disk.freeBytes = 0;
  printToFileAsync.mockRejectedValue(new Error('Error occurred while saving PDF'));

  await expect(exporter.createPdf(DOCUMENT)).rejects.toMatchObject({ code: 'StorageFull' });
});

it('rethrows a failure when space is free', async () => {
  const error = new Error('Error occurred while printing to PDF');
  printToFileAsync.mockRejectedValue(error);

  await expect(exporter.createPdf(DOCUMENT)).rejects.toBe(error);
});
