import type { PurchaseResult } from '@/infrastructure/billing/billing-service';
import { FakeBillingService } from '@dev/billing.fake';
import { storeStandInMode } from '@dev/preview-parameters';

/** Remembers a purchase across reloads, as an app store would. */
export class BrowserBillingService extends FakeBillingService {
  override async purchase(planId: string): Promise<PurchaseResult> {
    const result = await super.purchase(planId);
    if (result.status === 'purchased') storeStandInMode('billing', 'premium');
    return result;
  }
}
