import { DeviceEventEmitter, Platform } from 'react-native';

import { FakeClock } from '@test/fakes/clock.fake';

import { createDeviceBillingService } from './device-billing-service';

// Each platform's module has only that platform's functions.
const mockStore = {
  addListener: (eventName, listener) => DeviceEventEmitter.addListener(eventName, listener),
  ...Platform.select({
    ios: {
      getCurrentEntitlements: async () => [
        { productId: 'rosemary_premium_yearly', isVerified: true },
      ],
    },
    android: { queryPurchases: async () => [{ state: 'purchased', isAcknowledged: true }] },
  }),
};

jest.mock('expo', () => ({ requireNativeModule: (name) => ({ StoreBilling: mockStore })[name] }));

it("reads the entitlement from the platform's store", async () => {
  const billing = createDeviceBillingService(new FakeClock());

  expect(await billing.getEntitlement()).toMatchObject({ premium: true });
});

it('reports store events until the listener is removed', () => {
  const listener = jest.fn();
  const removeListener = createDeviceBillingService(new FakeClock()).addChangeListener(listener);

  DeviceEventEmitter.emit('onPurchasesChange');
  removeListener();
  DeviceEventEmitter.emit('onPurchasesChange');

  expect(listener).toHaveBeenCalledTimes(1);
});
