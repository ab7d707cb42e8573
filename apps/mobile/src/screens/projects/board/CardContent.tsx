import type { ProjectCard } from '@slatebook/contracts';
import { colors, spacing } from '@slatebook/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, AvatarStack, Icon, Pill, ProgressBar } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { isInCurrentYear } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

interface DateLabelProps {
  icon: LucideIcon;
  text: string;
}

function DateLabel({ icon, text }: DateLabelProps) {
  return (
    <View style={styles.date}>
      <Icon icon={icon} size={15} color={colors.textSecondary} />
      <AppText variant="secondary" numberOfLines={1} style={styles.dateText}>
        {text}
      </AppText>
    </View>
  );
}

interface CardContentProps {
  card: ProjectCard;
}

/** Fills a card of fixed height, so every text has one line. */
export function CardContent({ card }: CardContentProps) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const { shootDate, dueDate, daysOverdue, deliverableCount, doneDeliverableCount } = card;

  // A date of another year includes the year, which leaves room only for shorter labels.
  const hasLongDate = [shootDate, dueDate].some((date) => date && !isInCurrentYear(date));
  const overdueKey = hasLongDate ? 'projects.daysLate' : 'projects.daysOverdue';
  const describeDueDate = (date: string) =>
    hasLongDate ? formatDate(date) : t('projects.dueOn', { date: formatDate(date) });

  return (
    <View style={styles.content}>
      <View>
        <AppText variant="bodyStrong" numberOfLines={1} style={styles.title}>
          {card.title}
        </AppText>
        <AppText variant="secondary" numberOfLines={1}>
          {joinDetails(card.contactName, t(`projects.type.${card.type}`))}
        </AppText>
      </View>
      <View style={[styles.row, styles.dates]}>
        <DateLabel icon={Video} text={shootDate ? formatDate(shootDate) : t('projects.noDate')} />
        {daysOverdue > 0 && <Pill tone="red" label={t(overdueKey, { count: daysOverdue })} />}
        {daysOverdue === 0 && dueDate && <DateLabel icon={Flag} text={describeDueDate(dueDate)} />}
      </View>
      {deliverableCount === 0 ? (
        <AppText variant="secondary" numberOfLines={1}>
          {t('projects.deliverables.none')}
        </AppText>
      ) : (
        <View style={styles.row}>
          <View style={styles.progress}>
            <ProgressBar fraction={doneDeliverableCount / deliverableCount} />
          </View>
          <AppText variant="secondary">
            {doneDeliverableCount}/{deliverableCount}
          </AppText>
        </View>
      )}
      <View style={[styles.row, styles.footer]}>
        <AppText variant="bodyStrong" style={styles.value}>
          {formatMoney(card.valueMinor)}
        </AppText>
        <View style={styles.assignees}>
          <AvatarStack names={card.assignees.map(({ name }) => name)} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: 14,
    paddingTop: 13,
    paddingBottom: 10,
  },
  title: { marginRight: spacing.xl },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  dates: { minHeight: 22 },
  date: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dateText: { flexShrink: 1 },
  value: { flexShrink: 0 },
  assignees: { flexShrink: 1, overflow: 'hidden' },
  progress: { flex: 1 },
  footer: { minHeight: 30 },
});
