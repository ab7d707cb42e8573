import type { CustomField } from '@slatebook/contracts';
import type { Tone } from '@slatebook/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Hash from 'lucide-react-native/icons/hash';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Type from 'lucide-react-native/icons/type';
import Video from 'lucide-react-native/icons/video';

export type FieldKind = CustomField['kind'];

export const KIND_APPEARANCES: Record<FieldKind, { icon: LucideIcon; tone: Tone }> = {
  text: { icon: Type, tone: 'blue' },
  number: { icon: Hash, tone: 'teal' },
  date: { icon: CalendarDays, tone: 'amber' },
  select: { icon: ListChecks, tone: 'violet' },
  video: { icon: Video, tone: 'pink' },
};

export const FIELD_KINDS = Object.keys(KIND_APPEARANCES) as FieldKind[];
