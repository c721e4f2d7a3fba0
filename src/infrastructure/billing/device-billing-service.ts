import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import type { Clock } from '@/infrastructure/platform/clock';

import { createAppStoreBillingService, type StoreKitModule } from './app-store-billing-service';
import type { BillingService } from './billing-service';
import { createPlayBillingService, type PlayBillingModule } from './play-billing-service';

export function createDeviceBillingService(clock: Clock): BillingService {
  return Platform.OS === 'ios'
    ? createAppStoreBillingService(requireNativeModule<StoreKitModule>('StoreBilling'), clock)
    : createPlayBillingService(requireNativeModule<PlayBillingModule>('StoreBilling'), clock);
}
