import type { Tone } from '@slatebook/design-tokens';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useEntitlements, usePurchasePlan, useRestorePurchases } from '../../api/billing-api';
import {
  AppText,
  Button,
  CardSkeleton,
  ListRow,
  Notice,
  Pill,
  QueryView,
  RowGroup,
  Screen,
  ScreenScrollView,
  Section,
} from '../../components';
import type { BillingService } from '../../services/billing';
import { usePlatformServices } from '../../services/platform-services';
import { CurrentPlanCard } from './components/CurrentPlanCard';
import { PLAN_IDS } from './plans';

const OUTCOME_TONES = {
  purchased: 'green',
  restored: 'green',
  nothingToRestore: 'slate',
  refused: 'red',
  failed: 'red',
} satisfies Record<string, Tone>;

interface PlanContentProps {
  billing: BillingService;
}

function PlanContent({ billing }: PlanContentProps) {
  const { t } = useTranslation();
  const query = useEntitlements(billing);
  const purchasePlan = usePurchasePlan(billing);
  const restorePurchases = useRestorePurchases(billing);
  const [outcome, setOutcome] = useState<keyof typeof OUTCOME_TONES | null>(null);
  const isRequestPending = purchasePlan.isPending || restorePurchases.isPending;

  function startPurchase(planId: string): void {
    setOutcome(null);
    purchasePlan.mutate(planId, {
      onSuccess: (result) => setOutcome(result === 'cancelled' ? null : result),
      onError: () => setOutcome('failed'),
    });
  }

  function startRestore(): void {
    setOutcome(null);
    restorePurchases.mutate(undefined, {
      onSuccess: (restored) => setOutcome(restored.length > 0 ? 'restored' : 'nothingToRestore'),
      onError: () => setOutcome('failed'),
    });
  }

  function renderPlanRow(planId: (typeof PLAN_IDS)[number]) {
    const name = t(`billing.plans.${planId}.name`);
    const isCurrent = query.data?.some((entitlement) => entitlement.planId === planId);
    return (
      <ListRow
        key={planId}
        title={name}
        subtitle={t(`billing.plans.${planId}.description`)}
        subtitleLineCount={2}
        actions={
          isCurrent ? (
            <Pill label={t('billing.currentPill')} tone="blue" />
          ) : (
            <Button
              label={t('billing.choose')}
              aria-label={t('billing.choosePlan', { name })}
              size="small"
              disabled={isRequestPending}
              isLoading={purchasePlan.isPending && purchasePlan.variables === planId}
              requiresNetwork
              onPress={() => startPurchase(planId)}
            />
          )
        }
      />
    );
  }

  return (
    <QueryView query={query} skeleton={<CardSkeleton />}>
      {([entitlement]) => (
        <>
          <CurrentPlanCard entitlement={entitlement} />
          {outcome && (
            <Notice tone={OUTCOME_TONES[outcome]} message={t(`billing.outcomes.${outcome}`)} />
          )}
          <Section title={t('billing.plansTitle')}>
            <RowGroup>{PLAN_IDS.map(renderPlanRow)}</RowGroup>
            <AppText variant="secondary">{t('billing.priceNote')}</AppText>
          </Section>
          <Button
            label={t('billing.restore')}
            variant="secondary"
            disabled={isRequestPending}
            isLoading={restorePurchases.isPending}
            requiresNetwork
            onPress={startRestore}
          />
        </>
      )}
    </QueryView>
  );
}

export function PlanScreen() {
  const { t } = useTranslation();
  const { billing } = usePlatformServices();
  return (
    <Screen title={t('billing.title')}>
      <ScreenScrollView>{billing && <PlanContent billing={billing} />}</ScreenScrollView>
    </Screen>
  );
}
