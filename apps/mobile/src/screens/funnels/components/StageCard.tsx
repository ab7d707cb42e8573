import type { FunnelBoardStage } from '@slatebook/contracts';
import { colors, shadows, sizes, spacing } from '@slatebook/design-tokens';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';

import {
  AppText,
  Button,
  Icon,
  IconButton,
  ProgressBar,
  RowGroup,
  Touchable,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAppNavigation } from '../../../navigation/navigation-actions';
import { usePlatformServices } from '../../../services/platform-services';
import { joinDetails } from '../../../utils/text';
import type { OpportunityStatus } from '../opportunity-text';
import { OpportunityRow } from './OpportunityRow';

/** Hidden from screen readers, which use Move up and Move down in the stage's menu. */
function DragHandle() {
  const startDrag = useReorderableDrag();
  const { haptics } = usePlatformServices();
  return (
    <Touchable
      aria-hidden
      testID="stage-drag-handle"
      requiresNetwork
      style={styles.handle}
      onPressIn={() => {
        haptics.trigger('lift');
        startDrag();
      }}
    >
      <Icon icon={GripVertical} size={18} color={colors.textCaption} />
    </Touchable>
  );
}

interface StageCardProps {
  funnelId: string;
  stage: FunnelBoardStage;
  status: OpportunityStatus;
  /** The stage's total relative to the funnel's largest stage total. */
  valueFraction: number;
  onOpenMenu(): void;
}

export function StageCard({ funnelId, stage, status, valueFraction, onOpenMenu }: StageCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const isDragged = useIsActive();
  const { id: stageId, name, count, totalMinor, opportunities, nextCursor } = stage;

  return (
    <RowGroup testID="stage" style={[styles.card, isDragged && styles.dragged]}>
      <View style={styles.header}>
        <DragHandle />
        <View style={styles.summary}>
          <View style={styles.titleRow}>
            <AppText role="heading" variant="bodyStrong" numberOfLines={2} style={styles.name}>
              {name}
            </AppText>
            {count > 0 && (
              <AppText variant="secondary">
                {joinDetails(String(count), formatMoney(totalMinor))}
              </AppText>
            )}
          </View>
          {count > 0 ? (
            <View style={styles.bar}>
              <ProgressBar fraction={valueFraction} />
            </View>
          ) : (
            <AppText variant="secondary">{t(`funnels.stage.empty.${status}`)}</AppText>
          )}
        </View>
        <IconButton
          icon={Ellipsis}
          label={t('funnels.stage.menu', { name })}
          variant="plain"
          onPress={onOpenMenu}
        />
      </View>
      {opportunities.map((opportunity) => (
        <OpportunityRow key={opportunity.id} opportunity={opportunity} context="stage" />
      ))}
      {nextCursor !== null && (
        <Button
          label={t('funnels.stage.showAll', { count })}
          variant="plain"
          onPress={() =>
            navigation.navigate('Opportunities', {
              title: name,
              filters: { funnelId, stageId, status },
            })
          }
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  dragged: { borderColor: colors.primary, boxShadow: shadows.floating },
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  handle: {
    width: sizes.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  summary: { flex: 1, paddingVertical: 14 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
  bar: { marginTop: spacing.sm },
});
