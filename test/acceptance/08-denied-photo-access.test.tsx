import { screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';

import { pressButtons, renderLovedOnePage } from '@test/helpers/render-memorial';

it('explains denied photo access and offers the system settings', async () => {
  const { photoLibrary } = await renderLovedOnePage();
  photoLibrary.isPermissionDenied = true;

  await pressButtons('Add a memory', /^Add photos/);
  expect(screen.getByText('Photo access is off')).toBeOnTheScreen();

  await pressButtons('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
});
