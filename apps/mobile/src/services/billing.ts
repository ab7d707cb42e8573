export interface Entitlement {
  planId: string;
  /** An ISO 8601 instant, or null for a plan that does not renew. */
  renewsAt: string | null;
}

type PurchaseResult = 'purchased' | 'cancelled' | 'refused';

export interface BillingService {
  getEntitlements(): Promise<Entitlement[]>;
  purchase(planId: string): Promise<PurchaseResult>;
  restore(): Promise<Entitlement[]>;
}
