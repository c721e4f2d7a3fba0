import { FakeClock } from '@test/fakes/clock.fake';

import { createPlayBillingService } from './play-billing-service';

const NOW = '2027-03-15T12:00:00.000Z';

const MONTHLY_OFFER = {
  basePlanId: 'monthly',
  offerId: null,
  offerToken: 'monthly-token',
  formattedPrice: '₹399.00',
  billingPeriod: 'P1M',
};
const YEARLY_OFFER = {
  basePlanId: 'yearly',
  offerId: null,
  offerToken: 'yearly-token',
  formattedPrice: '₹2,499.00',
  billingPeriod: 'P1Y',
};
const NEW_PURCHASE = { state: 'purchased', purchaseToken: 'purchase-token', isAcknowledged: false };
const PENDING_PURCHASE = { ...NEW_PURCHASE, state: 'pending' };

let store;
let billing;

function createNativeError(code) {
  return Object.assign(new Error('Native call failed'), { code });
}

beforeEach(() => {
  store = {
    queryOffers: jest.fn(async () => [MONTHLY_OFFER, YEARLY_OFFER]),
    purchaseOffer: jest.fn(async () => [NEW_PURCHASE]),
    queryPurchases: jest.fn(async () => []),
    acknowledgePurchase: jest.fn(async () => {}),
  };
  billing = createPlayBillingService(store, new FakeClock(NOW));
});

describe('getPlans', () => {
  it('lists the yearly plan first, with localized prices', async () => {
    expect(await billing.getPlans()).toEqual([
      { id: 'yearly', localizedPrice: '₹2,499.00', period: { unit: 'year', count: 1 } },
      { id: 'monthly', localizedPrice: '₹399.00', period: { unit: 'month', count: 1 } },
    ]);
  });

  it.each([
    ['P3D', { unit: 'day', count: 3 }],
    ['P4W', { unit: 'week', count: 4 }],
    ['P12M', { unit: 'month', count: 12 }],
  ])('parses the billing period %s', async (billingPeriod, expectedPeriod) => {
    store.queryOffers.mockResolvedValue([{ ...MONTHLY_OFFER, billingPeriod }]);

    expect(await billing.getPlans()).toMatchObject([{ period: expectedPeriod }]);
  });

  it('rejects a billing period with two units', async () => {
    store.queryOffers.mockResolvedValue([{ ...YEARLY_OFFER, billingPeriod: 'P1Y6M' }]);

    await expect(billing.getPlans()).rejects.toThrow('received "P1Y6M"');
  });

  it('returns no plans when the store knows no product', async () => {
    store.queryOffers.mockResolvedValue([]);

    expect(await billing.getPlans()).toEqual([]);
  });

  it('rejects with Offline after a network error', async () => {
    store.queryOffers.mockRejectedValue(createNativeError('ERR_NETWORK'));

    await expect(billing.getPlans()).rejects.toMatchObject({ code: 'Offline' });
  });
});

describe('purchase', () => {
  it('grants premium with no expiry date', async () => {
    expect(await billing.purchase('monthly')).toEqual({
      status: 'purchased',
      entitlement: { premium: true, expiresAt: null, checkedAt: NOW },
    });
  });

  it('uses an offer token queried at the time of the purchase', async () => {
    await billing.getPlans();
    store.queryOffers.mockResolvedValue([{ ...MONTHLY_OFFER, offerToken: 'current-token' }]);

    await billing.purchase('monthly');

    expect(store.purchaseOffer).toHaveBeenCalledWith('current-token');
  });

  it('buys the base plan, not a promotional offer', async () => {
    const trialOffer = { ...MONTHLY_OFFER, offerId: 'trial', offerToken: 'trial-token' };
    store.queryOffers.mockResolvedValue([trialOffer, MONTHLY_OFFER]);

    await billing.purchase('monthly');

    expect(store.purchaseOffer).toHaveBeenCalledWith('monthly-token');
  });

  it('acknowledges the purchase', async () => {
    await billing.purchase('monthly');

    expect(store.acknowledgePurchase).toHaveBeenCalledWith('purchase-token');
  });

  it('grants premium when the acknowledgement fails', async () => {
    store.acknowledgePurchase.mockRejectedValue(createNativeError('ERR_NETWORK'));

    expect(await billing.purchase('monthly')).toMatchObject({ status: 'purchased' });
  });

  it('reports an unpaid purchase as pending', async () => {
    store.purchaseOffer.mockResolvedValue([PENDING_PURCHASE]);

    expect(await billing.purchase('monthly')).toEqual({ status: 'pending' });
  });

  it('restores a subscription that the account already owns', async () => {
    store.purchaseOffer.mockRejectedValue(createNativeError('ERR_ALREADY_OWNED'));
    store.queryPurchases.mockResolvedValue([NEW_PURCHASE]);

    expect(await billing.purchase('monthly')).toMatchObject({ status: 'purchased' });
  });

  it.each([
    ['no purchase', []],
    ['a purchase in an unspecified state', [{ ...NEW_PURCHASE, state: 'unspecified' }]],
  ])('rejects when the store returns %s', async (_description, purchases) => {
    store.purchaseOffer.mockResolvedValue(purchases);

    await expect(billing.purchase('monthly')).rejects.toMatchObject({ code: 'Unknown' });
  });

  it('rejects with NotFound when the base plan is no longer sold', async () => {
    store.queryOffers.mockResolvedValue([YEARLY_OFFER]);

    await expect(billing.purchase('monthly')).rejects.toMatchObject({ code: 'NotFound' });
  });

  it.each([
    ['ERR_USER_CANCELLED', 'Cancelled'],
    ['ERR_NETWORK', 'Offline'],
    ['ERR_SERVICE_UNAVAILABLE', 'Offline'],
    ['ERR_PURCHASE_NOT_ALLOWED', 'PermissionDenied'],
    ['ERR_PRODUCT_NOT_FOUND', 'NotFound'],
    ['ERR_STORE', 'Unknown'],
    ['ERR_MISSING_ACTIVITY', 'Unknown'],
  ])('maps the native error %s to %s', async (nativeCode, expectedCode) => {
    store.purchaseOffer.mockRejectedValue(createNativeError(nativeCode));

    await expect(billing.purchase('monthly')).rejects.toMatchObject({ code: expectedCode });
  });
});

describe.each(['getEntitlement', 'restore'])('%s', (methodName) => {
  it.each([
    ['a paid purchase', true, [NEW_PURCHASE]],
    ['a pending purchase', false, [PENDING_PURCHASE]],
    ['no purchase', false, []],
  ])('with %s reports premium: %s', async (_description, premium, purchases) => {
    store.queryPurchases.mockResolvedValue(purchases);

    expect(await billing[methodName]()).toEqual({ premium, expiresAt: null, checkedAt: NOW });
  });

  it('acknowledges only the purchases that are paid and unacknowledged', async () => {
    store.queryPurchases.mockResolvedValue([
      { ...NEW_PURCHASE, purchaseToken: 'acknowledged-token', isAcknowledged: true },
      { ...PENDING_PURCHASE, purchaseToken: 'pending-token' },
      NEW_PURCHASE,
    ]);

    await billing[methodName]();

    expect(store.acknowledgePurchase.mock.calls).toEqual([['purchase-token']]);
  });

  it('rejects after a failed query instead of revoking premium', async () => {
    store.queryPurchases.mockRejectedValue(createNativeError('ERR_STORE'));

    await expect(billing[methodName]()).rejects.toMatchObject({ code: 'Unknown' });
  });
});
