import { AppError } from '@/domain/app-error';
import type { Entitlement } from '@/domain/entitlement';
import type {
  BillingService,
  PurchaseResult,
  SubscriptionPlan,
} from '@/infrastructure/billing/billing-service';
import { type Clock, getCurrentTimestamp } from '@/infrastructure/platform/clock';

export const BILLING_MODES = [
  'loaded', // Not subscribed; a purchase succeeds.
  'slow', // As `loaded`, with each call delayed by SLOW_RESPONSE_MS.
  'offline', // Each call rejects with `Offline`.
  'empty', // The store lists no plans.
  'refused', // A purchase rejects with `Cancelled`.
  'premium', // Already subscribed.
  'pending', // A purchase awaits approval; a change to `premium` approves it.
  'lapsed', // The subscription has ended, which both stores report as no subscription.
] as const;

export type BillingMode = (typeof BILLING_MODES)[number];

export const SLOW_RESPONSE_MS = 3_000;

const MS_PER_DAY = 86_400_000;
const DAYS_PER_UNIT = { day: 1, week: 7, month: 30, year: 365 };

const PLANS: SubscriptionPlan[] = [
  { id: 'yearly', localizedPrice: '$29.99', period: { unit: 'year', count: 1 } },
  { id: 'monthly', localizedPrice: '$4.99', period: { unit: 'month', count: 1 } },
];

export class FakeBillingService implements BillingService {
  private readonly listeners = new Set<() => void>();
  private subscriptionExpiresAt: string | null = null;

  constructor(
    private readonly clock: Clock,
    private mode: BillingMode = 'loaded',
  ) {
    this.setMode(mode);
  }

  /** Replaces the store's state, any purchase included, and notifies the change listeners. */
  setMode(mode: BillingMode): void {
    this.mode = mode;
    this.subscriptionExpiresAt = null;
    if (mode === 'premium') this.startSubscription({ unit: 'year', count: 1 });
    for (const listener of this.listeners) listener();
  }

  async getPlans(): Promise<SubscriptionPlan[]> {
    await this.simulateRequest();
    return this.mode === 'empty' ? [] : PLANS;
  }

  async purchase(planId: string): Promise<PurchaseResult> {
    await this.simulateRequest();
    const plan = PLANS.find(({ id }) => id === planId);
    if (!plan) throw new AppError('NotFound', `planId "${planId}" matches no plan`);
    if (this.mode === 'refused') throw new AppError('Cancelled', 'Billing mode is "refused"');
    if (this.mode === 'pending') return { status: 'pending' };
    this.startSubscription(plan.period);
    return { status: 'purchased', entitlement: this.createEntitlement() };
  }

  restore(): Promise<Entitlement> {
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<Entitlement> {
    await this.simulateRequest();
    return this.createEntitlement();
  }

  addChangeListener(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  private async simulateRequest(): Promise<void> {
    if (this.mode === 'offline') throw new AppError('Offline', 'Billing mode is "offline"');
    if (this.mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
  }

  private startSubscription({ unit, count }: SubscriptionPlan['period']): void {
    const durationMs = count * DAYS_PER_UNIT[unit] * MS_PER_DAY;
    this.subscriptionExpiresAt = new Date(this.clock.getEpochMs() + durationMs).toISOString();
  }

  private createEntitlement(): Entitlement {
    const checkedAt = getCurrentTimestamp(this.clock);
    const premium = this.subscriptionExpiresAt !== null && this.subscriptionExpiresAt > checkedAt;
    return { premium, expiresAt: premium ? this.subscriptionExpiresAt : null, checkedAt };
  }
}
