import { readdirSync } from 'node:fs';
import path from 'node:path';

import { act, render, screen } from '@testing-library/react-native';

import { AppRoot } from '@/application/app-root';
import { appStateMock } from '@test/mocks/app-state.mock';

import { createSeededServices } from './seeded-services';

const APP_DIRECTORY = path.resolve(__dirname, '../../app');

/** Each round lets one chain of effect, read and render complete. */
const FLUSH_ROUND_COUNT = 6;

const routeContext = Object.assign((key) => jest.requireActual(path.join(APP_DIRECTORY, key)), {
  keys: () =>
    readdirSync(APP_DIRECTORY, { recursive: true })
      .filter((filePath) => /\.tsx?$/.test(filePath))
      .map((filePath) => `./${filePath.replaceAll(path.sep, '/')}`),
});

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  appStateMock.currentState = 'active';
});

export async function flushUpdates() {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

/** Launches the real app over `services`, under Jest's fake timers. */
export async function launchApp(services) {
  render(<AppRoot services={services} routeContext={routeContext} />);
  await flushUpdates();
}

/** Seeds an install as `createSeededServices` does, launches it and returns its services. */
export async function renderApp(options) {
  const services = await createSeededServices(options);
  await launchApp(services);
  return services;
}

/** Kills and relaunches the app. As in a killed process, writes made on unmount are lost. */
export async function restartApp(services) {
  const { values } = services.keyValueStore;
  const storedValues = [...values];
  screen.unmount();
  await flushUpdates();
  values.clear();
  for (const [key, value] of storedValues) values.set(key, value);
  appStateMock.currentState = 'active';
  await launchApp(services);
}
