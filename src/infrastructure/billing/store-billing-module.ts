import { AppError, type ErrorCode } from '@/domain/app-error';

/** The part of modules/store-billing that both platforms implement. */
export interface StoreBillingModule {
  addListener(eventName: 'onPurchasesChange', listener: () => void): { remove(): void };
}

// The keys are assigned in StoreKitErrors.swift and PlayBillingException.kt.
const ERROR_CODES = new Map<unknown, ErrorCode>([
  ['ERR_USER_CANCELLED', 'Cancelled'],
  ['ERR_NETWORK', 'Offline'],
  ['ERR_SERVICE_UNAVAILABLE', 'Offline'],
  ['ERR_PURCHASE_NOT_ALLOWED', 'PermissionDenied'],
  ['ERR_PRODUCT_NOT_FOUND', 'NotFound'],
]);

export function getNativeErrorCode(error: unknown): unknown {
  return error instanceof Error && 'code' in error ? error.code : undefined;
}

/** Rethrows a rejection of the native module as an `AppError`. */
export function rethrowStoreError(error: unknown): never {
  const code = ERROR_CODES.get(getNativeErrorCode(error)) ?? 'Unknown';
  throw new AppError(code, `Store request failed: ${String(error)}`, { cause: error });
}

export function addPurchasesListener(store: StoreBillingModule, listener: () => void): () => void {
  const subscription = store.addListener('onPurchasesChange', () => listener());
  return () => subscription.remove();
}
