import { Platform } from 'react-native';

import { getManageSubscriptionUrl } from './store-products';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'com.example.app' } } }));

it.each([
  ['ios', 'https://apps.apple.com/account/subscriptions'],
  [
    'android',
    'https://play.google.com/store/account/subscriptions?sku=rosemary_premium&package=com.example.app',
  ],
])('returns the subscription page of the %s store', (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(getManageSubscriptionUrl()).toBe(expectedUrl);
});
