import { fireEvent, screen } from '@testing-library/react-native';

import { restartApp } from '@test/helpers/render-app';
import { fillStorage } from '@test/helpers/seeded-services';
import { renderSummaryScreen } from '@test/helpers/summary-screen';
import { pressButton, pressControl, runAction, setAppState } from '@test/helpers/user-actions';

/** Keeps printing pending, and returns the function that completes it. */
function suspendPrinting({ pdfExporter }) {
  let resolveCompletion;
  pdfExporter.completion = new Promise((resolve) => (resolveCompletion = resolve));
  return () => runAction(resolveCompletion);
}

it('confirms a saved PDF', async () => {
  await renderSummaryScreen();

  await pressButton('Export PDF');

  expect(screen.getByText('PDF saved')).toBeOnTheScreen();
});

it('reports a closed directory picker as canceled', async () => {
  const { fileExporter } = await renderSummaryScreen();
  fileExporter.isSaveCancelled = true;

  await pressButton('Export PDF');

  expect(screen.getByText('Export canceled')).toBeOnTheScreen();
});

it('opens the share sheet once for a double tap', async () => {
  const { fileExporter } = await renderSummaryScreen();
  const button = screen.getByRole('button', { name: 'Share' });

  await runAction(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(fileExporter.sharedFiles).toHaveLength(1);
});

it('is busy while the PDF prints', async () => {
  suspendPrinting(await renderSummaryScreen());

  await pressButton('Share');

  expect(screen.getByRole('button', { name: 'Preparing…' })).toBeBusy();
  expect(screen.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
});

it.each([
  ['unchecks an entry', () => pressControl('checkbox', /Her coat/)],
  ['goes back', () => pressButton('Back')],
  ['leaves the app', () => setAppState('background')],
])('shares nothing if the writer %s while the PDF prints', async (_name, interruptExport) => {
  const services = await renderSummaryScreen();
  const completePrinting = suspendPrinting(services);
  await pressButton('Share');

  await interruptExport();
  await completePrinting();

  expect(services.fileExporter.sharedFiles).toEqual([]);
});

it('can export again after printing fails', async () => {
  const { pdfExporter, fileExporter } = await renderSummaryScreen();
  jest.spyOn(pdfExporter, 'createPdf').mockRejectedValueOnce(new Error('Printing failed'));
  await pressButton('Export PDF');
  expect(screen.getByText('That didn’t work')).toBeOnTheScreen();

  await pressButton('OK');
  await pressButton('Export PDF');

  expect(fileExporter.savedFiles).toHaveLength(1);
});

it('explains full storage', async () => {
  await fillStorage(await renderSummaryScreen());

  await pressButton('Export PDF');

  expect(screen.getByText('Not enough space')).toBeOnTheScreen();
});

it('removes the temporary PDF at the next launch', async () => {
  const services = await renderSummaryScreen();
  await pressButton('Share');
  expect(services.fileSystem.listFileUris()).toHaveLength(1);

  await restartApp(services);

  expect(services.fileSystem.listFileUris()).toEqual([]);
});
