import type { Notification } from '@slatebook/contracts';
import type { Tone } from '@slatebook/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import Workflow from 'lucide-react-native/icons/workflow';

import type { Formatters } from '../../hooks/useFormatters';
import { i18n } from '../../i18n';
import { buildRecordLink } from '../../utils/record-links';
import { joinDetails } from '../../utils/text';

export interface NotificationContent {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  body: string;
}

const APPEARANCES: Record<Notification['kind'], Pick<NotificationContent, 'icon' | 'tone'>> = {
  new_lead: { icon: UserRoundPlus, tone: 'green' },
  form_submission: { icon: ClipboardList, tone: 'teal' },
  new_message: { icon: MessageCircle, tone: 'blue' },
  booking: { icon: CalendarCheck, tone: 'amber' },
  workflow: { icon: Workflow, tone: 'violet' },
};

const COLLECTIONS: Record<Notification['recordType'], string> = {
  contact: 'contacts',
  conversation: 'conversations',
  appointment: 'appointments',
};

export function describeNotification(
  notification: Notification,
  formatDateTime: Formatters['formatDateTime'],
): NotificationContent {
  const { kind, contactName, subjectName, body, eventCount, appointmentStartUtc } = notification;
  const titleKey = kind === 'new_message' && eventCount > 1 ? 'merged_messages' : kind;
  const startTime = appointmentStartUtc && formatDateTime(appointmentStartUtc);
  return {
    ...APPEARANCES[kind],
    title: i18n.t(`notifications.kinds.${titleKey}`, { contactName, eventCount }),
    body: joinDetails(subjectName, startTime, body.replace(/\s+/g, ' ')),
  };
}

export function buildNotificationLink(notification: Notification, workspaceId: string): string {
  const { recordType, recordId } = notification;
  return buildRecordLink({ collection: COLLECTIONS[recordType], recordId, workspaceId });
}
