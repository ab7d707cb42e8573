import { colors, radii, spacing } from '@slatebook/design-tokens';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useConnectionStore } from '../../stores/connection-store';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

export function OfflineBanner() {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const lastResponseAt = useConnectionStore((state) => state.lastResponseAt);
  const detail = lastResponseAt
    ? t('common.offline.since', { time: formatTime(lastResponseAt) })
    : t('common.offline.lastData');
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon icon={WifiOff} size={18} color={colors.onPrimary} />
      <AppText variant="secondary" color={colors.onPrimary} style={styles.text}>
        <AppText variant="secondaryStrong" color={colors.onPrimary}>
          {t('common.offline.label')}
        </AppText>
        {` · ${detail}. ${t('common.offline.readOnly')}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.control,
    backgroundColor: colors.text,
  },
  text: { flex: 1 },
});
