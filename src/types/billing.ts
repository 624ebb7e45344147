export interface Plan {
  id: string;
  period: 'weekly' | 'yearly';
  /** Formatted by the store, in the store account's currency. */
  displayPrice: string;
}

export interface Entitlement {
  planId: string;
  /** ISO 8601 timestamp. */
  expiresAt: string;
}

export type PurchaseResult =
  { status: 'purchased'; entitlement: Entitlement } | { status: 'canceled' };

/** The app stores' billing. A failed call rejects. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<PurchaseResult>;
  restore(): Promise<Entitlement | null>;
  getEntitlement(): Promise<Entitlement | null>;
}
