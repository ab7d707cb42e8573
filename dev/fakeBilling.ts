import type { BillingService, Entitlement } from '../apps/mobile/src/services/billing';

const DAY_MS = 24 * 60 * 60 * 1000;

export const fakeBillingSettings = {
  isPurchaseRefused: false,
  /** As after a reinstall: the entitlement is unknown until `restore` or `purchase` is called. */
  isRestoreRequired: false,
};

function buildEntitlement(planId: string): Entitlement {
  const periodDays = planId === 'yearly' ? 365 : 30;
  return { planId, renewsAt: new Date(Date.now() + periodDays * DAY_MS).toISOString() };
}

let entitlement = buildEntitlement('monthly');

export const fakeBilling: BillingService = {
  getEntitlements: async () => (fakeBillingSettings.isRestoreRequired ? [] : [entitlement]),
  async purchase(planId) {
    if (fakeBillingSettings.isPurchaseRefused) return 'refused';
    entitlement = buildEntitlement(planId);
    fakeBillingSettings.isRestoreRequired = false;
    return 'purchased';
  },
  async restore() {
    fakeBillingSettings.isRestoreRequired = false;
    return [entitlement];
  },
};
