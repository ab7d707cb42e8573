import type { Activity, Appointment, Opportunity } from '@slatebook/contracts';
import type { Tone } from '@slatebook/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Funnel from 'lucide-react-native/icons/funnel';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Trophy from 'lucide-react-native/icons/trophy';
import { useCallback } from 'react';

import { useFormatters } from '../../hooks/useFormatters';
import { i18n } from '../../i18n';
import { getFirstName, joinDetails } from '../../utils/text';
import { OUTCOME_APPEARANCES, type CallOutcome } from '../calls/call-outcomes';
import { PROJECT_STATUS_TONES, type ProjectStatus } from '../projects/project-status';

/** `detail` may be empty. Neither text includes the activity's `body`. */
export interface ActivityDescription {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  detail: string;
}

function formatActorName(actorName: string | null): string {
  return getFirstName(actorName ?? '') || i18n.t('contacts.activity.unknownActor');
}

export function describeCall(
  actorName: string | null,
  outcome: CallOutcome,
  workflowName: string,
): ActivityDescription {
  return {
    ...OUTCOME_APPEARANCES[outcome],
    title: i18n.t('contacts.activity.call', { name: formatActorName(actorName) }),
    detail: joinDetails(i18n.t(`calls.outcome.${outcome}`), workflowName),
  };
}

function describeStatusChange(activity: Activity, scheduledText: string): ActivityDescription {
  const { subject, subjectName, toValue } = activity;
  if (subject === 'project') {
    const status = toValue as ProjectStatus;
    return {
      icon: Clapperboard,
      tone: PROJECT_STATUS_TONES[status],
      title: i18n.t('contacts.activity.projectMoved', {
        status: i18n.t(`projects.status.${status}`),
      }),
      detail: subjectName,
    };
  }
  if (subject === 'opportunity') {
    const status = toValue as Opportunity['status'];
    return {
      icon: status === 'won' ? Trophy : Funnel,
      tone: status === 'won' ? 'green' : 'slate',
      title: i18n.t(`contacts.activity.opportunity.${status}`),
      detail: subjectName,
    };
  }
  const status = toValue as Appointment['status'];
  const isMissed = status === 'cancelled' || status === 'no_show';
  return {
    icon: isMissed ? CalendarX : CalendarCheck,
    tone: isMissed ? 'red' : 'green',
    title: i18n.t(`contacts.activity.appointment.${status}`),
    detail: joinDetails(subjectName, scheduledText),
  };
}

export function describeActivity(
  activity: Activity,
  formatDateTime: (instant: string) => string,
): ActivityDescription {
  const { subjectName, fromValue, toValue, scheduledAt } = activity;
  const name = formatActorName(activity.actorName);
  const scheduledText = scheduledAt ? formatDateTime(scheduledAt) : '';
  switch (activity.kind) {
    case 'call':
      return describeCall(
        activity.actorName,
        activity.outcome || 'connected',
        activity.workflowName,
      );
    case 'note':
      return {
        icon: StickyNote,
        tone: 'slate',
        title: i18n.t('contacts.activity.note', { name }),
        detail: '',
      };
    case 'device_sms':
      return {
        icon: MessageSquareText,
        tone: 'teal',
        title: i18n.t('contacts.activity.deviceSms', { name }),
        detail: '',
      };
    case 'form_submission':
      return {
        icon: ClipboardList,
        tone: 'pink',
        title: i18n.t('contacts.activity.formSubmission'),
        detail: subjectName,
      };
    case 'stage_change':
      return {
        icon: Funnel,
        tone: 'violet',
        title: i18n.t('contacts.activity.stageChange', { stage: toValue }),
        detail: subjectName,
      };
    case 'booking':
      // The server sets `fromValue` only when an existing appointment is rescheduled.
      return {
        icon: fromValue ? CalendarClock : CalendarPlus,
        tone: 'blue',
        title: i18n.t(fromValue ? 'contacts.activity.rescheduled' : 'contacts.activity.booked'),
        detail: joinDetails(subjectName, scheduledText),
      };
    case 'status_change':
      return describeStatusChange(activity, scheduledText);
  }
}

export function useDescribeActivity(): (activity: Activity) => ActivityDescription {
  const { formatDateTime } = useFormatters();
  return useCallback((activity) => describeActivity(activity, formatDateTime), [formatDateTime]);
}
