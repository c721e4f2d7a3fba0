import { FakeClock } from '@test/fakes/clock.fake';

import { createAppStoreBillingService } from './app-store-billing-service';

const NOW = '2027-03-15T12:00:00.000Z';
const PAST_MS = Date.parse('2027-03-10T12:00:00.000Z');

const MONTHLY_PRODUCT = {
  id: 'rosemary_premium_monthly',
  displayPrice: '4,99 €',
  periodUnit: 'month',
  periodCount: 1,
};
const YEARLY_PRODUCT = {
  id: 'rosemary_premium_yearly',
  displayPrice: '29,99 €',
  periodUnit: 'year',
  periodCount: 1,
};
const TRANSACTION = {
  productId: 'rosemary_premium_monthly',
  isVerified: true,
  expiresAtMs: Date.parse('2027-04-15T12:00:00.000Z'),
};

let store;
let billing;

function createNativeError(code) {
  return Object.assign(new Error('Native call failed'), { code });
}

beforeEach(() => {
  store = {
    getProducts: jest.fn(async () => [MONTHLY_PRODUCT, YEARLY_PRODUCT]),
    purchaseProduct: jest.fn(async () => ({ status: 'success', transaction: TRANSACTION })),
    getCurrentEntitlements: jest.fn(async () => []),
    syncTransactions: jest.fn(async () => {}),
  };
  billing = createAppStoreBillingService(store, new FakeClock(NOW));
});

describe('getPlans', () => {
  it('lists the yearly plan first, with localized prices', async () => {
    expect(await billing.getPlans()).toEqual([
      { id: 'yearly', localizedPrice: '29,99 €', period: { unit: 'year', count: 1 } },
      { id: 'monthly', localizedPrice: '4,99 €', period: { unit: 'month', count: 1 } },
    ]);
  });

  it('returns no plans when the store knows no product', async () => {
    store.getProducts.mockResolvedValue([]);

    expect(await billing.getPlans()).toEqual([]);
  });

  it('rejects with Offline after a network error', async () => {
    store.getProducts.mockRejectedValue(createNativeError('ERR_NETWORK'));

    await expect(billing.getPlans()).rejects.toMatchObject({ code: 'Offline' });
  });
});

describe('purchase', () => {
  it('buys the product of the plan', async () => {
    await billing.purchase('yearly');

    expect(store.purchaseProduct).toHaveBeenCalledWith('rosemary_premium_yearly');
  });

  it('grants premium from a verified transaction before the entitlements list it', async () => {
    expect(await billing.purchase('monthly')).toEqual({
      status: 'purchased',
      entitlement: { premium: true, expiresAt: '2027-04-15T12:00:00.000Z', checkedAt: NOW },
    });
  });

  it.each([
    ['unverified', { isVerified: false }],
    ['expired', { expiresAtMs: PAST_MS }],
  ])('rejects an %s transaction', async (_description, fields) => {
    const transaction = { ...TRANSACTION, ...fields };
    store.purchaseProduct.mockResolvedValue({ status: 'success', transaction });

    await expect(billing.purchase('monthly')).rejects.toMatchObject({ code: 'Unknown' });
  });

  it('accepts an expired transaction that is in a grace period', async () => {
    const transaction = { ...TRANSACTION, expiresAtMs: PAST_MS };
    store.purchaseProduct.mockResolvedValue({ status: 'success', transaction });
    store.getCurrentEntitlements.mockResolvedValue([transaction]);

    expect(await billing.purchase('monthly')).toMatchObject({ status: 'purchased' });
  });

  it('reports a purchase that awaits approval as pending', async () => {
    store.purchaseProduct.mockResolvedValue({ status: 'pending' });

    expect(await billing.purchase('monthly')).toEqual({ status: 'pending' });
  });

  it.each([
    ['userCancelled', 'Cancelled'],
    ['unknown', 'Unknown'],
  ])('maps the result %s to the error %s', async (status, expectedCode) => {
    store.purchaseProduct.mockResolvedValue({ status });

    await expect(billing.purchase('monthly')).rejects.toMatchObject({ code: expectedCode });
  });

  it.each([
    ['ERR_USER_CANCELLED', 'Cancelled'],
    ['ERR_NETWORK', 'Offline'],
    ['ERR_PURCHASE_NOT_ALLOWED', 'PermissionDenied'],
    ['ERR_PRODUCT_NOT_FOUND', 'NotFound'],
    ['ERR_STORE', 'Unknown'],
  ])('maps the native error %s to %s', async (nativeCode, expectedCode) => {
    store.purchaseProduct.mockRejectedValue(createNativeError(nativeCode));

    await expect(billing.purchase('monthly')).rejects.toMatchObject({ code: expectedCode });
  });
});

describe('getEntitlement', () => {
  it.each([
    ['no transaction', []],
    ['an unverified transaction', [{ ...TRANSACTION, isVerified: false }]],
    ['another product', [{ ...TRANSACTION, productId: 'other_product' }]],
  ])('grants nothing for %s', async (_description, transactions) => {
    store.getCurrentEntitlements.mockResolvedValue(transactions);

    expect(await billing.getEntitlement()).toEqual({
      premium: false,
      expiresAt: null,
      checkedAt: NOW,
    });
  });

  it('reports the latest expiry date of several subscriptions', async () => {
    store.getCurrentEntitlements.mockResolvedValue([
      TRANSACTION,
      { ...TRANSACTION, expiresAtMs: Date.parse('2028-01-01T00:00:00.000Z') },
    ]);

    expect(await billing.getEntitlement()).toMatchObject({ expiresAt: '2028-01-01T00:00:00.000Z' });
  });

  it('stays premium, with no expiry date, in a grace period', async () => {
    store.getCurrentEntitlements.mockResolvedValue([{ ...TRANSACTION, expiresAtMs: PAST_MS }]);

    expect(await billing.getEntitlement()).toMatchObject({ premium: true, expiresAt: null });
  });

  it('does not trigger the sign-in prompt', async () => {
    await billing.getEntitlement();

    expect(store.syncTransactions).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  it('reads the entitlements after the sync', async () => {
    store.syncTransactions.mockImplementation(async () => {
      store.getCurrentEntitlements.mockResolvedValue([TRANSACTION]);
    });

    expect(await billing.restore()).toMatchObject({ premium: true });
  });

  it('grants nothing when the account has no subscription', async () => {
    expect(await billing.restore()).toMatchObject({ premium: false });
  });

  it.each([
    ['ERR_USER_CANCELLED', 'Cancelled'],
    ['ERR_NETWORK', 'Offline'],
  ])('maps the native error %s to %s', async (nativeCode, expectedCode) => {
    store.syncTransactions.mockRejectedValue(createNativeError(nativeCode));

    await expect(billing.restore()).rejects.toMatchObject({ code: expectedCode });
  });
});
