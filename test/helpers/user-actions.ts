import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { SEARCH_DEBOUNCE_MS } from '@/domain/search';
import { appStateMock } from '@test/mocks/app-state.mock';

import { flushUpdates } from './render-app';

/** Runs `action`, such as a change to a fake, and renders its consequences. */
export async function runAction(action) {
  await act(async () => void action());
  await flushUpdates();
}

export function pressControl(role, name) {
  const control = screen.getByRole(role, { name });
  return runAction(() => fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(name) {
  return pressControl('tab', name);
}

export function typeText(label, text) {
  const input = screen.getByLabelText(label);
  return runAction(() => fireEvent.changeText(input, text));
}

/** Presses the button that opens an option sheet, then one of its options. */
export async function selectOption(buttonName, optionName) {
  await pressButton(buttonName);
  await pressControl('radio', optionName);
}

/** Presses the button that opens the date and time picker, then picks `value`. */
export async function pickDateTime(buttonName, value) {
  await pressButton(buttonName);
  await typeText('Picker value', value);
}

export function openDeepLink(path) {
  return runAction(() => DeviceEventEmitter.emit('url', { url: `rosemary://${path}` }));
}

export function setAppState(appState) {
  return runAction(() => appStateMock.emitChange(appState));
}

/** Advances both the clock and the timers. */
export async function advanceTime({ clock }, durationMs) {
  clock.advanceTime(durationMs);
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushUpdates();
}

/** Opens the editor from Today and types `body`. */
export async function startEntry(body) {
  await pressButton('Write without a prompt');
  await typeText('Entry text', body);
}

export async function writeEntry(body) {
  await startEntry(body);
  await pressButton('Save');
}

export async function searchJournal(services, query) {
  await typeText('Search your words', query);
  await advanceTime(services, SEARCH_DEBOUNCE_MS);
}
