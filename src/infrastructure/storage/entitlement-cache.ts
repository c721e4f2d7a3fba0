import { type Entitlement, entitlementSchema } from '@/domain/entitlement';

import { type KeyValueStore, readStoredValue, writeStoredValue } from './key-value-store';

export const ENTITLEMENT_KEY = 'entitlement';

export async function readCachedEntitlement(store: KeyValueStore): Promise<Entitlement | null> {
  return (await readStoredValue(store, ENTITLEMENT_KEY, entitlementSchema)).value;
}

export function writeCachedEntitlement(
  store: KeyValueStore,
  entitlement: Entitlement,
): Promise<void> {
  return writeStoredValue(store, ENTITLEMENT_KEY, entitlement);
}
