import type { ConversationDetail, Message } from '@slatebook/contracts';
import type { LucideIcon } from 'lucide-react-native';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { i18n } from '../../i18n';

export type Channel = NonNullable<Message['channel']>;

export const CHANNELS: Channel[] = ['chat', 'sms', 'email'];

export const CHANNEL_ICONS: Record<Channel, LucideIcon> = {
  chat: MessageCircle,
  sms: Smartphone,
  email: Mail,
};

/** Keep in step with the server's limits on `body`. */
export const MAX_BODY_LENGTHS: Record<Channel, number> = { chat: 4096, sms: 1600, email: 20_000 };

/** Whether a message on `channel` goes to the phone's own composer instead of the server. */
export function isDeviceSms({ smsMode }: ConversationDetail, channel: Channel): boolean {
  return channel === 'sms' && smsMode === 'device';
}

export function listChannelOptions(): { value: Channel; label: string }[] {
  return CHANNELS.map((value) => ({ value, label: i18n.t(`templates.channel.${value}`) }));
}
