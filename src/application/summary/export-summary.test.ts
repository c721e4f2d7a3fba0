import { createSeededRuntime } from '@test/helpers/seeded-services';

import { exportSummary } from './export-summary';

const REQUEST = {
  html: '<p>Summary</p>',
  range: { startDate: '2027-03-02', endDate: '2027-03-15' },
  method: 'share',
  signal: new AbortController().signal,
};

it('names the file by its date range alone', async () => {
  const runtime = await createSeededRuntime({ billingMode: 'premium' });

  await exportSummary(runtime, REQUEST);

  expect(runtime.fileExporter.sharedFiles).toMatchObject([{ name: '2027-03-02_2027-03-15.pdf' }]);
});

it('rejects without Premium', async () => {
  const runtime = await createSeededRuntime();

  await expect(exportSummary(runtime, REQUEST)).rejects.toMatchObject({ code: 'PremiumRequired' });
});

it('deletes the PDF of an aborted export', async () => {
  const runtime = await createSeededRuntime({ billingMode: 'premium' });
  const controller = new AbortController();

  const result = exportSummary(runtime, { ...REQUEST, signal: controller.signal });
  controller.abort();

  expect(await result).toBe('cancelled');
  expect(runtime.fileSystem.listFileUris()).toEqual([]);
});
