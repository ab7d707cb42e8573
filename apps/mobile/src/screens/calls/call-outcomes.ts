import type { CallRequest } from '@slatebook/contracts';
import type { Tone } from '@slatebook/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import Voicemail from 'lucide-react-native/icons/voicemail';

export type CallOutcome = CallRequest['outcome'];

export const OUTCOME_APPEARANCES: Record<CallOutcome, { icon: LucideIcon; tone: Tone }> = {
  connected: { icon: PhoneCall, tone: 'green' },
  no_answer: { icon: PhoneMissed, tone: 'amber' },
  voicemail: { icon: Voicemail, tone: 'violet' },
};

export const CALL_OUTCOMES = Object.keys(OUTCOME_APPEARANCES) as CallOutcome[];
