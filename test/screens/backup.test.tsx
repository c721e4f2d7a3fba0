import { screen } from '@testing-library/react-native';

import {
  pauseMethod,
  renderRoute,
  submitNewPassword,
  waitForOperation,
} from '@test/helpers/backup-actions';
import { listStagedFiles, PASSWORD } from '@test/helpers/backup-journal';
import {
  backgroundApp,
  LOCK_TITLE,
  renderUnlockedApp,
  unlockApp,
} from '@test/helpers/lock-actions';
import { createEntry } from '@test/helpers/records';
import { renderApp, restartApp } from '@test/helpers/render-app';
import { openDeepLink, pressButton, runAction } from '@test/helpers/user-actions';

const READY_TITLE = 'Now save it somewhere safe';
const REMINDER_TITLE = 'Keep a copy somewhere safe';
const entries = [createEntry({ entryDate: '2027-01-05' })];

async function renderReadyBackup() {
  const services = await renderRoute('backup/create', { entries });
  await submitNewPassword();
  await waitForOperation();
  return services;
}

function readLastBackupAt({ keyValueStore }) {
  return JSON.parse(keyValueStore.values.get('settings')).lastBackupAt;
}

it('offers an empty journal only a restore', async () => {
  await renderRoute('backup');

  expect(screen.getByRole('button', { name: 'Restore from a backup' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Make a backup' })).toBeNull();
});

describe('a backup', () => {
  it('is saved from Settings, which then shows its date', async () => {
    const services = await renderRoute('settings', { entries });
    await pressButton(/^Backup and restore/);
    await pressButton('Make a backup');
    await submitNewPassword();
    await waitForOperation();

    await pressButton('Save to a folder');
    await pressButton('Back');

    expect(services.fileExporter.savedFiles).toMatchObject([
      { name: 'Rosemary backup 2027-03-15.zip' },
    ]);
    expect(screen.getByText('Last backup: March 15, 2027')).toBeVisible();
    expect(listStagedFiles(services)).toEqual([]);
  });

  it('needs the same password twice', async () => {
    await renderRoute('backup/create', { entries });

    await submitNewPassword(PASSWORD, `${PASSWORD}s`);

    expect(screen.getByText('The two passwords don’t match.')).toBeVisible();
  });

  it('does not count when the folder picker is closed', async () => {
    const services = await renderReadyBackup();
    services.fileExporter.isSaveCancelled = true;

    await pressButton('Save to a folder');

    expect(readLastBackupAt(services)).toBeNull();
  });

  it.each([
    ['Yes, it’s sent', '2027-03-15T12:00:00.000Z'],
    ['Not yet', null],
  ])('that is shared and answered with "%s" sets lastBackupAt to %s', async (answer, expected) => {
    const services = await renderReadyBackup();

    await pressButton('Share');
    await pressButton(answer);

    expect(readLastBackupAt(services)).toBe(expected);
  });

  it('can be cancelled', async () => {
    const services = await renderRoute('backup/create', { entries });
    const resumeArchiver = pauseMethod(services.archiver, 'createArchive');
    await submitNewPassword();

    await pressButton('Cancel');
    await runAction(resumeArchiver);
    await waitForOperation();

    expect(screen.getByLabelText('Password')).toHaveDisplayValue(PASSWORD);
  });

  it('finishes under the lock and waits there', async () => {
    const services = await renderRoute('backup/create', {
      entries,
      settings: { lockEnabled: true },
    });
    const resumeArchiver = pauseMethod(services.archiver, 'createArchive');
    await submitNewPassword();
    services.authenticator.result = 'cancel';

    await backgroundApp(services, 120_000);
    await runAction(resumeArchiver);
    await waitForOperation();
    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
    await unlockApp(services);

    expect(screen.getByText(READY_TITLE)).toBeVisible();
  });
});

it.each([
  ['backup/create', () => submitNewPassword()],
  ['backup/readable-copy', () => pressButton('Make the copy')],
])('with the lock on, %s writes nothing without the unlock check', async (path, startExport) => {
  const services = await renderUnlockedApp({ entries });
  await openDeepLink(path);

  await startExport();
  await waitForOperation();

  expect(services.authenticator.promptCount).toBe(2);
  expect(listStagedFiles(services)).toEqual([]);
});

it('saves a readable copy after saying that anyone can read it', async () => {
  const { fileExporter } = await renderRoute('backup/readable-copy', { entries });
  expect(screen.getByText('Anyone who has the file can read it')).toBeVisible();

  await pressButton('Make the copy');
  await waitForOperation();
  await pressButton('Save to a folder');

  expect(fileExporter.savedFiles).toMatchObject([{ name: 'Rosemary journal 2027-03-15.zip' }]);
});

describe('the reminder on Today', () => {
  it.each([
    ['today’s entry', { entries: [createEntry()] }],
    [
      'an entry that an old backup holds',
      { entries, settings: { lastBackupAt: '2027-01-06T00:00:00.000Z' } },
    ],
  ])('does not appear for %s', async (_name, options) => {
    await renderApp(options);

    expect(screen.queryByText(REMINDER_TITLE)).toBeNull();
  });

  it('can be dismissed', async () => {
    await renderApp({ entries });

    await pressButton('Not this month');

    expect(screen.queryByText(REMINDER_TITLE)).toBeNull();
  });

  it.each([
    ['2027-04-14', 0],
    ['2027-04-15', 1],
  ])('after being ignored on 2027-03-15, has on %s a count of %d', async (date, expectedCount) => {
    const services = await renderApp({ entries });

    services.clock.setTime(`${date}T12:00:00.000Z`);
    await restartApp(services);

    expect(screen.queryAllByText(REMINDER_TITLE)).toHaveLength(expectedCount);
  });
});
