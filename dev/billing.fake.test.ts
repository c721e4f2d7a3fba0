import { FakeClock } from '@test/fakes/clock.fake';

import { FakeBillingService } from './billing.fake';

function createBilling(mode) {
  return new FakeBillingService(new FakeClock('2027-03-15T12:00:00.000Z'), mode);
}

afterEach(() => jest.useRealTimers());

describe('loaded', () => {
  it('lists a yearly and a monthly plan', async () => {
    const plans = await createBilling('loaded').getPlans();

    expect(plans.map(({ id }) => id)).toEqual(['yearly', 'monthly']);
  });

  it('starts without a subscription', async () => {
    expect(await createBilling('loaded').getEntitlement()).toMatchObject({ premium: false });
  });

  it('grants premium for the period of the purchased plan', async () => {
    const billing = createBilling('loaded');

    await billing.purchase('monthly');

    expect(await billing.getEntitlement()).toEqual({
      premium: true,
      expiresAt: '2027-04-14T12:00:00.000Z',
      checkedAt: '2027-03-15T12:00:00.000Z',
    });
  });

  it('rejects an unknown planId', async () => {
    await expect(createBilling('loaded').purchase('weekly')).rejects.toMatchObject({
      code: 'NotFound',
    });
  });
});

describe('slow', () => {
  it.each([
    [2_999, 0],
    [3_000, 1],
  ])('after %i ms has delivered %i responses', async (elapsedMs, expectedCount) => {
    jest.useFakeTimers();
    const handlePlans = jest.fn();

    createBilling('slow').getPlans().then(handlePlans);
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(handlePlans).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('offline', () => {
  it.each(['getPlans', 'purchase', 'restore', 'getEntitlement'])(
    'rejects %s with Offline',
    async (methodName) => {
      await expect(createBilling('offline')[methodName]('yearly')).rejects.toMatchObject({
        code: 'Offline',
      });
    },
  );
});

describe('empty', () => {
  it('lists no plans', async () => {
    expect(await createBilling('empty').getPlans()).toEqual([]);
  });
});

describe('refused', () => {
  it('rejects a purchase with Cancelled', async () => {
    await expect(createBilling('refused').purchase('yearly')).rejects.toMatchObject({
      code: 'Cancelled',
    });
  });
});

describe('premium', () => {
  it('restores the subscription', async () => {
    expect(await createBilling('premium').restore()).toMatchObject({ premium: true });
  });
});

describe('pending', () => {
  it('grants nothing for a purchase that awaits approval', async () => {
    const billing = createBilling('pending');

    expect(await billing.purchase('yearly')).toEqual({ status: 'pending' });
    expect(await billing.getEntitlement()).toMatchObject({ premium: false });
  });
});

describe('lapsed', () => {
  it('ends an active subscription', async () => {
    const billing = createBilling('premium');

    billing.setMode('lapsed');

    expect(await billing.getEntitlement()).toMatchObject({ premium: false, expiresAt: null });
  });
});

describe('setMode', () => {
  it('notifies a listener until it is removed', () => {
    const billing = createBilling('loaded');
    const listener = jest.fn();
    const removeListener = billing.addChangeListener(listener);

    billing.setMode('premium');
    removeListener();
    billing.setMode('lapsed');

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
