import { screen } from '@testing-library/react-native';

import { readSettings } from '@/infrastructure/storage/settings-repository';
import {
  chooseBackupFile,
  pauseMethod,
  renderRoute,
  submitPassword,
} from '@test/helpers/backup-actions';
import {
  createBackupBytes,
  createFullJournal,
  listStagedFiles,
  PASSWORD,
} from '@test/helpers/backup-journal';
import { createEntry } from '@test/helpers/records';
import { renderApp } from '@test/helpers/render-app';
import { openTab, pressButton, runAction } from '@test/helpers/user-actions';
import { readZipFiles, writeZipFiles } from '@test/helpers/zip-files';

const CONFIRM_TITLE = 'Here is what it holds';
const entries = [createEntry({ title: 'Her coat' }), createEntry({ title: 'The garden' })];

async function renderPreview(backupJournal, localJournal) {
  const services = await renderRoute('backup/restore', localJournal);
  await chooseBackupFile(services, await createBackupBytes(backupJournal));
  await submitPassword();
  return services;
}

it('shows what the backup holds and how much of it is new', async () => {
  await renderPreview({ entries }, { entries: [entries[0]] });

  expect(screen.getByText('2 entries')).toBeVisible();
  expect(screen.getByText('1 to add')).toBeVisible();
});

it('lists the restored entries in Journal and leaves no staged file', async () => {
  const services = await renderPreview({ entries });

  await pressButton('Restore this backup');
  await openTab('Journal');

  expect(screen.getByText('Her coat')).toBeOnTheScreen();
  expect(listStagedFiles(services)).toEqual([]);
});

it('says so when there is nothing to add', async () => {
  await renderPreview({ entries }, { entries });

  expect(screen.getByText('It’s all here already')).toBeVisible();
});

it('restores a backup whose only addition is a setting', async () => {
  const settings = { hiddenPromptIds: ['loss-001'] };
  const { keyValueStore } = await renderPreview({ entries, settings }, { entries });

  await pressButton('Restore this backup');

  expect((await readSettings(keyValueStore)).value).toMatchObject(settings);
});

it('deletes the decrypted files when the writer goes back', async () => {
  const services = await renderPreview({ entries });

  await pressButton('Back');

  expect(listStagedFiles(services)).toEqual([]);
});

it('can be cancelled while it is applied', async () => {
  const { fileSystem } = await renderPreview(createFullJournal());
  const resumeMove = pauseMethod(fileSystem, 'moveFile');
  await pressButton('Restore this backup');

  await pressButton('Cancel');
  await runAction(resumeMove);

  expect(screen.getByText('That was canceled')).toBeVisible();
  expect(fileSystem.listFileUris()).toEqual([]);
});

it('takes another attempt after a wrong password', async () => {
  const services = await renderRoute('backup/restore');
  await chooseBackupFile(services, await createBackupBytes({ entries }));
  await submitPassword('another password');
  expect(screen.getByText(/That password doesn’t open this backup/)).toBeVisible();

  await submitPassword();

  expect(screen.getByText(CONFIRM_TITLE)).toBeVisible();
});

it('asks for no password if the backup was zipped again without one', async () => {
  const services = await renderRoute('backup/restore');
  const files = await readZipFiles(await createBackupBytes({ entries }), PASSWORD);

  await chooseBackupFile(services, await writeZipFiles(files));

  expect(screen.getByText(CONFIRM_TITLE)).toBeVisible();
});

it('names the cause when the file is not a backup', async () => {
  const services = await renderRoute('backup/restore');

  await chooseBackupFile(services, '%PDF-1.7');

  expect(screen.getByText('That isn’t a Rosemary backup')).toBeVisible();
});

it('leads from onboarding to the lock page', async () => {
  const services = await renderApp({ settings: { onboardingCompleted: false } });
  await pressButton('Restore from a backup');
  await chooseBackupFile(services, await createBackupBytes(createFullJournal()));
  await submitPassword();

  await pressButton('Restore this backup');

  expect(screen.getByRole('button', { name: 'Turn on the lock' })).toBeOnTheScreen();
});
