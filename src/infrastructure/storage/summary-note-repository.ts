import type { KeyValueStore } from './key-value-store';

const NOTE_KEY = 'summary-note';

export async function readSummaryNote(store: KeyValueStore): Promise<string> {
  return (await store.getItem(NOTE_KEY)) ?? '';
}

export function writeSummaryNote(store: KeyValueStore, note: string): Promise<void> {
  return note === '' ? store.removeItem(NOTE_KEY) : store.setItem(NOTE_KEY, note);
}
