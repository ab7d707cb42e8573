import type { Workflow, WorkflowStep } from '@slatebook/contracts';
import type { Tone } from '@slatebook/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import Phone from 'lucide-react-native/icons/phone';
import Play from 'lucide-react-native/icons/play';
import Send from 'lucide-react-native/icons/send';
import Tag from 'lucide-react-native/icons/tag';
import UserRound from 'lucide-react-native/icons/user-round';

export interface Appearance {
  icon: LucideIcon;
  tone: Tone;
}

export const TRIGGER_APPEARANCES: Record<Workflow['trigger'], Appearance> = {
  manual: { icon: Play, tone: 'blue' },
  call_logged: { icon: Phone, tone: 'green' },
  form_submitted: { icon: ClipboardList, tone: 'violet' },
  appointment_booked: { icon: CalendarCheck, tone: 'amber' },
};

export const STEP_APPEARANCES: Record<WorkflowStep['type'], Appearance> = {
  send_template: { icon: Send, tone: 'blue' },
  delay: { icon: Clock, tone: 'amber' },
  notify_member: { icon: Bell, tone: 'violet' },
  add_tag: { icon: Tag, tone: 'teal' },
  assign_owner: { icon: UserRound, tone: 'pink' },
};
