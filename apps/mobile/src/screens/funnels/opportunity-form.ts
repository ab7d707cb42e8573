import { zodResolver } from '@hookform/resolvers/zod';
import type { Funnel, Opportunity } from '@slatebook/contracts';
import { useForm } from 'react-hook-form';
import { z } from 'zod/mini';

import { createMoneySchema } from '../../components';
import { i18n } from '../../i18n';
import { formatMoneyInput, type MoneyFormat } from '../../utils/money';
import { requiredTextSchema, textSchema } from '../../utils/schemas';

function createOpportunitySchema(moneyFormat: MoneyFormat) {
  return z.object({
    contactId: z.string().check(z.minLength(1, i18n.t('funnels.opportunity.contactRequired'))),
    funnelId: requiredTextSchema,
    stageId: requiredTextSchema,
    valueMinor: createMoneySchema(moneyFormat),
    eventDate: z.nullable(z.string()),
    notes: textSchema,
  });
}

export type OpportunityFormOutput = z.output<ReturnType<typeof createOpportunitySchema>>;

/** Without `funnelId` or `stageId` in `source`, the first funnel and its first stage apply. */
export function getOpportunityValues(
  source: Partial<Opportunity>,
  funnels: Funnel[],
): OpportunityFormOutput {
  const funnelId = source.funnelId ?? funnels[0]?.id ?? '';
  const {
    contactId = '',
    stageId = getFirstStageId(funnels, funnelId),
    valueMinor = 0,
    eventDate = null,
    notes = '',
  } = source;
  return { contactId, funnelId, stageId, valueMinor, eventDate, notes };
}

export function getFirstStageId(funnels: Funnel[], funnelId: string): string {
  return funnels.find(({ id }) => id === funnelId)?.stages[0]?.id ?? '';
}

export function useOpportunityForm(values: OpportunityFormOutput, moneyFormat: MoneyFormat) {
  const valueMinor = values.valueMinor ? formatMoneyInput(values.valueMinor, moneyFormat) : '';
  return useForm({
    resolver: zodResolver(createOpportunitySchema(moneyFormat)),
    defaultValues: { ...values, valueMinor },
  });
}
