import type { DeletionSummary } from '@slatebook/contracts';

import { i18n } from '../../i18n';

function joinList(items: string[]): string {
  const last = items.at(-1) ?? '';
  if (items.length < 2) return last;
  return i18n.t('contacts.deletion.pair', { first: items.slice(0, -1).join(', '), last });
}

/** `count` is null when the member may not see those records; they are affected all the same. */
function describeCount(
  name: 'projects' | 'opportunities' | 'appointments',
  count: number | null,
): string {
  if (count === null) return i18n.t(`contacts.deletion.${name}Unknown`);
  return count > 0 ? i18n.t(`contacts.deletion.${name}`, { count }) : '';
}

export function describeDeletion(summary: DeletionSummary): string {
  const { hasConversation, runningWorkflowCount } = summary;
  const hiddenRecords = [
    describeCount('projects', summary.projectCount),
    describeCount('opportunities', summary.opportunityCount),
    hasConversation ? i18n.t('contacts.deletion.conversation') : '',
    hasConversation === null ? i18n.t('contacts.deletion.conversationUnknown') : '',
  ].filter(Boolean);
  return [
    hiddenRecords.length > 0 &&
      i18n.t('contacts.deletion.hides', { records: joinList(hiddenRecords) }),
    describeCount('appointments', summary.futureAppointmentCount),
    runningWorkflowCount > 0 &&
      i18n.t('contacts.deletion.workflows', { count: runningWorkflowCount }),
    i18n.t('contacts.deletion.undoHint'),
  ]
    .filter(Boolean)
    .join(' ');
}
