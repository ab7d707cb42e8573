import type { Opportunity } from '@slatebook/contracts';
import type { Tone } from '@slatebook/design-tokens';

import { i18n } from '../../i18n';

export type OpportunityStatus = Opportunity['status'];

export const OPPORTUNITY_STATUS_TONES: Record<OpportunityStatus, Tone> = {
  open: 'blue',
  won: 'green',
  lost: 'slate',
};

export const OPPORTUNITY_STATUSES = Object.keys(OPPORTUNITY_STATUS_TONES) as OpportunityStatus[];

const MINUTE_MS = 60_000;
const MINUTES_PER_DAY = 24 * 60;

function formatAge(minuteCount: number): string {
  if (minuteCount < 1) return i18n.t('funnels.age.justNow');
  if (minuteCount < 60) return i18n.t('funnels.age.minutes', { count: minuteCount });
  return i18n.t('funnels.age.hours', { count: Math.floor(minuteCount / 60) });
}

/** For example "From the form · 2 h ago" or "3 days in stage". */
export function describeTimeInStage(
  { source, createdAt, stageEnteredAt }: Opportunity,
  nowMs = Date.now(),
): string {
  const enteredMs = Date.parse(stageEnteredAt);
  const minuteCount = Math.floor((nowMs - enteredMs) / MINUTE_MS);
  if (minuteCount >= MINUTES_PER_DAY) {
    return i18n.t('funnels.age.daysInStage', { count: Math.floor(minuteCount / MINUTES_PER_DAY) });
  }
  const age = formatAge(minuteCount);
  // The server sets both timestamps on creation, up to a few milliseconds apart.
  const hasMoved = enteredMs - Date.parse(createdAt) > 1000;
  if (hasMoved) return i18n.t('funnels.age.moved', { age });
  return i18n.t(source === 'form' ? 'funnels.age.fromForm' : 'funnels.age.added', { age });
}
