import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The store's name within a sentence. App Review rejects text that names another platform. */
export const STORE_NAME = Platform.OS === 'ios' ? 'the App Store' : 'Google Play';

/** Plan ids in display order. On Google Play they are the base plan ids of `PLAY_PRODUCT_ID`. */
export const PLAN_IDS = ['yearly', 'monthly'];

export const PLAY_PRODUCT_ID = 'rosemary_premium';

/** The App Store has one product per plan, all in one subscription group. */
export function getAppStoreProductId(planId: string): string {
  return `rosemary_premium_${planId}`;
}

/** Returns the store page on which a subscriber changes or cancels the subscription. */
export function getManageSubscriptionUrl(): string {
  if (Platform.OS === 'ios') return 'https://apps.apple.com/account/subscriptions';
  const packageName = Constants.expoConfig?.android?.package;
  const query = packageName ? `?sku=${PLAY_PRODUCT_ID}&package=${packageName}` : '';
  return `https://play.google.com/store/account/subscriptions${query}`;
}
