import { screen } from '@testing-library/react-native';

import { createMoodLog } from '@test/helpers/records';
import { renderApp } from '@test/helpers/render-app';
import { openTab } from '@test/helpers/user-actions';

const mockRecordImport = jest.fn(() => ({}));

jest.mock('@shopify/react-native-skia', () => mockRecordImport('skia'));
jest.mock('victory-native', () => mockRecordImport('victory-native'));

it("launches and renders Journey's cards without evaluating the chart libraries", async () => {
  await renderApp({ moodLogs: [createMoodLog({ date: '2027-03-14' }), createMoodLog()] });

  await openTab('Journey');

  expect(screen.getByText('How the days felt')).toBeOnTheScreen();
  expect(mockRecordImport).not.toHaveBeenCalled();
});
