/** The product IDs that `BillingService.purchase` takes. */
export const PLAN_IDS = ['monthly', 'yearly'] as const;
