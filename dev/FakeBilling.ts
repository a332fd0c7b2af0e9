import { addMonths } from 'date-fns/addMonths';

import type { Entitlement } from '@/lib/model';
import { FREE_ENTITLEMENT } from '@/lib/premium/entitlement';
import type { Product, ProductId } from '@/lib/premium/plans';
import {
  applyStoreTimeout,
  BillingError,
  type Billing,
  type BillingErrorCode,
} from '@/services/billing';
import type { Unsubscribe } from '@/services/subscription';

export type EntitlementSource = Entitlement['source'];

const PERIOD_MONTH_COUNTS = { monthly: 1, yearly: 12, family: 12 };

export function buildEntitlement(source: EntitlementSource): Entitlement {
  if (source === 'none') return FREE_ENTITLEMENT;
  const expiresAt =
    source === 'lifetime' ? null : addMonths(Date.now(), PERIOD_MONTH_COUNTS[source]).getTime();
  return { isPremium: true, source, expiresAt };
}

/** An in-memory app store. Its public fields are its switches. */
export class FakeBilling implements Billing {
  entitlement = FREE_ENTITLEMENT;
  products: Product[] = [
    { id: 'yearly', price: '$14.99', isFamilyShareable: true },
    { id: 'monthly', price: '$1.99', isFamilyShareable: true },
    { id: 'lifetime', price: '$34.99', isFamilyShareable: false },
  ];
  latencyMs = 0;
  isOffline = false;
  /** The rejection of `purchase`, `restore` and `manageSubscription`. */
  refusal: BillingErrorCode | null = null;
  /** Leaves a purchase pending until `approvePendingPurchase`, as Ask to Buy does. */
  isApprovalRequired = false;
  #pendingProductId: ProductId | null = null;
  #listeners = new Set<() => void>();

  async getProducts(): Promise<Product[]> {
    await this.#connect();
    return this.products;
  }

  async purchase(productId: ProductId): Promise<Entitlement | 'pending'> {
    await this.#authorize();
    if (this.isApprovalRequired) {
      this.#pendingProductId = productId;
      return 'pending';
    }
    this.setEntitlementSource(productId);
    return this.entitlement;
  }

  async restore(): Promise<Entitlement> {
    await this.#authorize();
    return this.entitlement;
  }

  async getEntitlement(): Promise<Entitlement> {
    const { entitlement } = this;
    await this.#connect();
    return entitlement;
  }

  manageSubscription(): Promise<void> {
    return this.#authorize();
  }

  onEntitlementChange(listener: () => void): Unsubscribe {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  }

  /** Changes the entitlement and reports it: `family` joins a shared plan, `none` is a lapse. */
  setEntitlementSource(source: EntitlementSource): void {
    this.entitlement = buildEntitlement(source);
    this.#listeners.forEach((listener) => listener());
  }

  approvePendingPurchase(): void {
    if (this.#pendingProductId) this.setEntitlementSource(this.#pendingProductId);
    this.#pendingProductId = null;
  }

  async #connect(): Promise<void> {
    if (this.latencyMs > 0)
      await applyStoreTimeout(new Promise((resolve) => setTimeout(resolve, this.latencyMs)));
    if (this.isOffline) throw new BillingError('unavailable', 'FakeBilling.isOffline is true');
  }

  async #authorize(): Promise<void> {
    await this.#connect();
    if (this.refusal)
      throw new BillingError(this.refusal, `FakeBilling.refusal is ${this.refusal}`);
  }
}
