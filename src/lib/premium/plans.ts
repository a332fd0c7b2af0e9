/** In the Paywall's order. */
export const PRODUCT_IDS = ['yearly', 'monthly', 'lifetime'] as const;

export type ProductId = (typeof PRODUCT_IDS)[number];

export interface Product {
  id: ProductId;
  /** Localized by the store, with its currency. */
  price: string;
  isFamilyShareable: boolean;
}

export const PLAN_NAMES: Record<ProductId, string> = {
  yearly: 'Yearly',
  monthly: 'Monthly',
  lifetime: 'Lifetime',
};

const BILLING_PERIODS: Record<ProductId, string> = {
  yearly: 'a year',
  monthly: 'a month',
  lifetime: 'once',
};

export function getBillingPeriod(product: Product): string {
  return BILLING_PERIODS[product.id];
}

export function getPlanNote(product: Product): string {
  if (product.id === 'lifetime') return 'Pay once, for one person';
  return product.isFamilyShareable ? 'Family members get Premium too' : 'Cancel any time';
}

export function getPaymentTerms(product: Product): string {
  const payment = `${product.price} ${getBillingPeriod(product)}`;
  if (product.id === 'lifetime') return `${payment}. Nothing renews.`;
  const renewal = `${payment}, renews until you cancel.`;
  return product.isFamilyShareable
    ? `${renewal}\nFamily members keep their own trackers.`
    : renewal;
}
