import type { KeyValueStore } from '@/infrastructure/storage/key-value-store';

export class FakeKeyValueStore implements KeyValueStore {
  readonly values = new Map<string, string>();
  isFull = false;

  async getItem(key: string) {
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    if (this.isFull) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    this.values.set(key, value);
  }

  async removeItem(key: string) {
    this.values.delete(key);
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }
}
