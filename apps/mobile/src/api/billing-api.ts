import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { BillingService } from '../services/billing';

const ENTITLEMENTS_KEY = ['entitlements'];

export function useEntitlements(billing: BillingService) {
  return useQuery({
    queryKey: ENTITLEMENTS_KEY,
    queryFn: () => billing.getEntitlements(),
    staleTime: 0,
  });
}

export function usePurchasePlan(billing: BillingService) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (planId: string) => billing.purchase(planId),
    onSuccess: () => client.invalidateQueries({ queryKey: ENTITLEMENTS_KEY }),
    meta: { showsErrorInline: true },
  });
}

export function useRestorePurchases(billing: BillingService) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => billing.restore(),
    onSuccess: (entitlements) => client.setQueryData(ENTITLEMENTS_KEY, entitlements),
    meta: { showsErrorInline: true },
  });
}
