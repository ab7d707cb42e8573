import { spacing } from '@slatebook/design-tokens';
import Gem from 'lucide-react-native/icons/gem';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, IconTile, Pill } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMembership } from '../../../hooks/useMembership';
import type { Entitlement } from '../../../services/billing';
import { getDateKey } from '../../../utils/dates';
import { PLAN_IDS } from '../plans';

interface CurrentPlanCardProps {
  entitlement: Entitlement | undefined;
}

export function CurrentPlanCard({ entitlement }: CurrentPlanCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { timezone } = useMembership();
  const planId = PLAN_IDS.find((id) => id === entitlement?.planId);
  const planName = planId ? t(`billing.plans.${planId}.name`) : t('billing.other');
  const renewalText = entitlement?.renewsAt
    ? t('billing.renews', { date: formatDate(getDateKey(entitlement.renewsAt, timezone)) })
    : t('billing.noRenewal');

  return (
    <Card testID="current-plan" style={styles.card}>
      <View style={styles.row}>
        <IconTile icon={Gem} tone={entitlement ? 'violet' : 'slate'} size={52} />
        <View style={styles.texts}>
          <AppText variant="caption">{t('billing.current')}</AppText>
          <AppText variant="heading">{entitlement ? planName : t('billing.none')}</AppText>
          {entitlement && <AppText variant="secondary">{renewalText}</AppText>}
        </View>
        {entitlement && <Pill label={t('billing.active')} tone="green" />}
      </View>
      <AppText variant="secondary">{t('billing.allFeatures')}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
