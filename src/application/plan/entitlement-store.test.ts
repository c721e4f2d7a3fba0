import {
  ENTITLEMENT_KEY,
  writeCachedEntitlement,
} from '@/infrastructure/storage/entitlement-cache';
import { createFakeServices } from '@test/helpers/fake-services';

import { getSubscriptionStatus, loadEntitlementStore } from './entitlement-store';

const checkedAt = '2027-03-15T12:00:00.000Z';
const FREE = { premium: false, expiresAt: null, checkedAt };
const ACTIVE = { premium: true, expiresAt: '2027-04-01T12:00:00.000Z', checkedAt };
const EXPIRED = { premium: true, expiresAt: '2027-03-14T12:00:00.000Z', checkedAt };
const GRACE_PERIOD = { premium: true, expiresAt: null, checkedAt };

async function loadStore(billingMode, cachedEntitlement) {
  const services = createFakeServices({ billingMode });
  if (cachedEntitlement) await writeCachedEntitlement(services.keyValueStore, cachedEntitlement);
  const store = await loadEntitlementStore(services);
  return { ...store.getState(), services, store };
}

function getStatus(store) {
  return getSubscriptionStatus(store.getState());
}

/** Suspends the next `getEntitlement` call and returns the function that resolves it. */
function deferNextResponse({ billing }) {
  let resolveResponse;
  const response = new Promise((resolve) => (resolveResponse = resolve));
  jest.spyOn(billing, 'getEntitlement').mockReturnValueOnce(response);
  return resolveResponse;
}

describe('loadEntitlementStore', () => {
  it.each([
    ['free', undefined],
    ['premium', ACTIVE],
    ['lapsed', EXPIRED],
  ])('reads the status %s from the cache alone', async (expectedStatus, cachedEntitlement) => {
    const { store } = await loadStore('premium', cachedEntitlement);

    expect(getStatus(store)).toBe(expectedStatus);
  });

  it('treats a corrupt cache as the free plan', async () => {
    const services = createFakeServices();
    await services.keyValueStore.setItem(ENTITLEMENT_KEY, '{"premium":tr');

    expect(getStatus(await loadEntitlementStore(services))).toBe('free');
  });
});

describe('refreshEntitlement', () => {
  it.each([
    ['grants a subscription that the cache lacks', 'premium', FREE, 'premium'],
    ['revokes a cached subscription that the store lacks', 'lapsed', ACTIVE, 'lapsed'],
    ['keeps the free plan distinct from a lapse', 'loaded', FREE, 'free'],
    ['keeps a cached subscription after a failure', 'offline', ACTIVE, 'premium'],
  ])('%s', async (_name, billingMode, cachedEntitlement, expectedStatus) => {
    const { store, refreshEntitlement } = await loadStore(billingMode, cachedEntitlement);

    await refreshEntitlement();

    expect(getStatus(store)).toBe(expectedStatus);
  });

  it('ends a cached subscription at its expiry when the store does not answer', async () => {
    const { services, store, refreshEntitlement } = await loadStore('offline', ACTIVE);
    services.clock.setTime(ACTIVE.expiresAt);

    await refreshEntitlement();

    expect(getStatus(store)).toBe('lapsed');
  });

  it('grants premium in a grace period although the cached expiry has passed', async () => {
    const { services, store, refreshEntitlement } = await loadStore('loaded', EXPIRED);
    jest.spyOn(services.billing, 'getEntitlement').mockResolvedValue(GRACE_PERIOD);

    await refreshEntitlement();

    expect(getStatus(store)).toBe('premium');
  });

  it('caches a lapse for the next launch', async () => {
    const { services, refreshEntitlement } = await loadStore('lapsed', ACTIVE);

    await refreshEntitlement();

    expect(getStatus(await loadEntitlementStore(services))).toBe('lapsed');
  });

  it('does not undo a purchase that finished while it was pending', async () => {
    const { services, store, refreshEntitlement, purchasePlan } = await loadStore('loaded');
    const resolveResponse = deferNextResponse(services);
    const refresh = refreshEntitlement();
    await purchasePlan('yearly');

    resolveResponse(FREE);
    await refresh;

    expect(getStatus(store)).toBe('premium');
  });

  it.each([
    ['ignores its answer after a later refresh succeeded', 'premium', FREE],
    ['applies its answer after a later refresh failed', 'offline', ACTIVE],
  ])('%s', async (_name, billingMode, delayedResponse) => {
    const { services, store, refreshEntitlement } = await loadStore(billingMode);
    const resolveResponse = deferNextResponse(services);
    const refresh = refreshEntitlement();
    await refreshEntitlement();

    resolveResponse(delayedResponse);
    await refresh;

    expect(getStatus(store)).toBe('premium');
  });
});

describe('purchasePlan', () => {
  it('caches the subscription for the next launch', async () => {
    const { services, purchasePlan } = await loadStore('loaded');

    await purchasePlan('yearly');

    expect(getStatus(await loadEntitlementStore(services))).toBe('premium');
  });

  it('grants premium when the cache write fails', async () => {
    const { services, store, purchasePlan } = await loadStore('loaded');
    services.keyValueStore.isFull = true;

    await purchasePlan('yearly');

    expect(getStatus(store)).toBe('premium');
  });

  it('grants nothing while the purchase is pending', async () => {
    const { store, purchasePlan } = await loadStore('pending');

    expect(await purchasePlan('yearly')).toBe('pending');
    expect(getStatus(store)).toBe('free');
  });

  it('leaves the entitlement unchanged after a failure', async () => {
    const { store, purchasePlan } = await loadStore('refused', EXPIRED);

    await expect(purchasePlan('yearly')).rejects.toMatchObject({ code: 'Cancelled' });
    expect(store.getState().entitlement).toEqual(EXPIRED);
  });
});

describe('restorePurchases', () => {
  it('grants the subscription that the store reports', async () => {
    const { store, restorePurchases } = await loadStore('premium');

    expect(await restorePurchases()).toBe(true);
    expect(getStatus(store)).toBe('premium');
  });

  it('leaves the entitlement unchanged after a failure', async () => {
    const { store, restorePurchases } = await loadStore('offline', ACTIVE);

    await expect(restorePurchases()).rejects.toMatchObject({ code: 'Offline' });
    expect(store.getState().entitlement).toEqual(ACTIVE);
  });
});
