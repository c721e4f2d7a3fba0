import { renderApp } from '@test/helpers/render-app';
import { openTab } from '@test/helpers/user-actions';

const mockRecordImport = jest.fn(() => ({}));

jest.mock('@shopify/react-native-skia', () => mockRecordImport('skia'));
jest.mock('victory-native', () => mockRecordImport('victory-native'));

it('evaluates the chart libraries when Journey opens, not at launch', async () => {
  await renderApp();
  expect(mockRecordImport).not.toHaveBeenCalled();

  await openTab('Journey');

  expect(mockRecordImport.mock.calls).toEqual([['skia'], ['victory-native']]);
});
