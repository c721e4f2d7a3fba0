import { screen } from '@testing-library/react-native';

import {
  backgroundApp,
  renderLockedApp,
  renderUnlockedApp,
  unlockApp,
} from '@test/helpers/lock-actions';
import { createEntry } from '@test/helpers/records';
import { launchApp } from '@test/helpers/render-app';
import { createSeededServices } from '@test/helpers/seeded-services';
import { openDeepLink, pressButton, setAppState, startEntry } from '@test/helpers/user-actions';

describe('the lock', () => {
  it('hides the journal while the first prompt is open', async () => {
    const services = await createSeededServices({ settings: { lockEnabled: true } });
    jest.spyOn(services.authenticator, 'authenticateOwner').mockReturnValue(new Promise(() => {}));

    await launchApp(services);

    expect(screen.getByRole('heading')).toHaveTextContent('Your journal is locked');
  });

  it('shows the target of a deep link only after the unlock', async () => {
    const entry = createEntry({ body: 'Her coat is still by the door.' });
    const services = await renderLockedApp({ entries: [entry] });
    await openDeepLink(`/entry/${entry.id}`);
    expect(screen.queryByText(entry.body)).toBeNull();

    await unlockApp(services);

    expect(screen.getByText(entry.body)).toBeVisible();
  });

  it('keeps the text of an open editor', async () => {
    const services = await renderUnlockedApp();
    await startEntry('Half a sentence');
    await backgroundApp(services, 60_000);
    expect(screen.queryByLabelText('Entry text')).toBeNull();

    await unlockApp(services);

    expect(screen.getByLabelText('Entry text')).toHaveDisplayValue('Half a sentence');
  });

  it('disables covered controls and inputs', async () => {
    await renderLockedApp();

    await openDeepLink('/editor');

    const options = { includeHiddenElements: true };
    expect(screen.getByText('Save', options)).toBeDisabled();
    expect(screen.getByLabelText('Entry text', options)).toHaveProp('readOnly', true);
  });

  it('makes a covered entry unselectable', async () => {
    const entry = createEntry({ body: 'Her coat is still by the door.' });
    const services = await renderUnlockedApp({ entries: [entry] });
    await openDeepLink(`/entry/${entry.id}`);

    await backgroundApp(services, 60_000);

    const body = screen.getByText(entry.body, { includeHiddenElements: true });
    expect(body).toHaveProp('selectable', false);
  });

  it.each([
    ['sheet', '/editor', 'Stage', 'Bargaining'],
    ['picker', '/settings', /Reminder time/, 'Reminder time'],
    ['dialog', '/settings', /Allow notifications/, 'Notifications are off'],
  ])('covers an open %s and keeps it open', async (_layerName, path, buttonName, text) => {
    const services = await renderUnlockedApp({
      settings: { lockEnabled: true, reminderTime: '21:00' },
    });
    services.reminderScheduler.isPermissionGranted = false;
    await openDeepLink(path);
    await pressButton(buttonName);
    const layerText = screen.getByText(text);
    await backgroundApp(services, 60_000);
    expect(screen.queryByText(text)).toBeNull();

    await unlockApp(services);

    expect(screen.getByText(text)).toBe(layerText);
  });

  it.each(['inactive', 'background'])('hides the journal once the app is %s', async (appState) => {
    await renderUnlockedApp();
    const heading = screen.getByRole('heading', { name: 'Today' });

    await setAppState(appState);

    expect(heading).not.toBeVisible();
  });
});
