import { screen } from '@testing-library/react-native';

import { PASSWORD, selectBackupFile } from './backup-journal';
import { flushUpdates, renderApp } from './render-app';
import { openDeepLink, pressButton, typeText } from './user-actions';

/** zip.js waits for Node's thread pool, which the fake timers do not advance. */
export async function waitForOperation() {
  do await flushUpdates();
  while (
    screen.queryByText('Keep Rosemary open until this finishes.', { includeHiddenElements: true })
  );
}

export async function renderRoute(path, options) {
  const services = await renderApp(options);
  await openDeepLink(path);
  return services;
}

/** Delays the next call of `service[methodName]` until the returned function is called. */
export function pauseMethod(service, methodName) {
  const method = service[methodName].bind(service);
  let resumeMethod;
  const resumed = new Promise((resolve) => (resumeMethod = resolve));
  jest
    .spyOn(service, methodName)
    .mockImplementationOnce((...args) => resumed.then(() => method(...args)));
  return resumeMethod;
}

export async function submitNewPassword(password = PASSWORD, confirmation = password) {
  await typeText('Password', password);
  await typeText('Password again', confirmation);
  await pressButton('Make the backup');
}

export async function chooseBackupFile(services, content) {
  selectBackupFile(services, content);
  await pressButton('Choose a backup file');
  await waitForOperation();
}

export async function submitPassword(password = PASSWORD) {
  await typeText('Password', password);
  await pressButton('Open the backup');
  await waitForOperation();
}
