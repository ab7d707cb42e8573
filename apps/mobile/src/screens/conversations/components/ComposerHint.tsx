import { colors } from '@slatebook/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '../../../components';
import { useIsOnline } from '../../../stores/connection-store';
import { formatRemainingTime } from '../chat-window';

interface HintLineProps {
  icon: LucideIcon;
  text: string;
}

function HintLine({ icon, text }: HintLineProps) {
  return (
    <View style={styles.line}>
      <Icon icon={icon} size={14} color={colors.textCaption} />
      <AppText variant="caption" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

interface ComposerHintProps {
  isDeviceSms: boolean;
  /** Undefined on a channel without a 24-hour window. */
  remainingMinutes?: number;
}

/** The line under the input that says when or how the message can go out. */
export function ComposerHint({ isDeviceSms, remainingMinutes }: ComposerHintProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) return <HintLine icon={WifiOff} text={t('conversations.composer.offline')} />;
  if (isDeviceSms)
    return <HintLine icon={Smartphone} text={t('conversations.composer.deviceSms')} />;
  if (remainingMinutes === undefined) return null;
  const duration = formatRemainingTime(remainingMinutes);
  return <HintLine icon={Clock} text={t('conversations.composer.windowOpen', { duration })} />;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
});
