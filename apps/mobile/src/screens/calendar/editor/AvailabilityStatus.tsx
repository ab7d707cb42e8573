import type { Availability } from '@slatebook/contracts';
import { spacing } from '@slatebook/design-tokens';
import type { UseQueryResult } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Field, fieldStyles, Notice, Touchable } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { getDateKey } from '../../../utils/dates';
import { ClashNotices } from '../components/ClashNotices';

interface NextSlotsProps {
  availability: Availability;
  timezone: string;
  onSelectStart(instant: number): void;
}

function NextSlots({ availability, timezone, onSelectStart }: NextSlotsProps) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const { nextSlots } = availability;
  if (nextSlots.length === 0) {
    return <AppText variant="secondary">{t('calendar.availability.noSlots')}</AppText>;
  }
  const checkedDate = getDateKey(availability.startUtc, timezone);
  const showsDates = nextSlots.some(
    ({ startUtc }) => getDateKey(startUtc, timezone) !== checkedDate,
  );
  return (
    <Field label={t('calendar.availability.nextSlots')}>
      <View style={styles.slots}>
        {nextSlots.map(({ startUtc }) => (
          <Touchable
            key={startUtc}
            onPress={() => onSelectStart(Date.parse(startUtc))}
            style={[fieldStyles.box, styles.slot]}
          >
            {showsDates && (
              <AppText variant="caption">{formatDate(getDateKey(startUtc, timezone))}</AppText>
            )}
            <AppText variant="secondaryStrong">{formatTime(startUtc, timezone)}</AppText>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

interface AvailabilityStatusProps extends Omit<NextSlotsProps, 'availability'> {
  query: UseQueryResult<Availability>;
}

export function AvailabilityStatus({ query, timezone, onSelectStart }: AvailabilityStatusProps) {
  const { t } = useTranslation();
  const { data: availability } = query;
  if (!availability) {
    return query.isError || query.isPaused ? (
      <Notice tone="amber" message={t('calendar.availability.failed')} />
    ) : (
      <Notice tone="slate" icon={Clock} message={t('calendar.availability.checking')} />
    );
  }
  if (availability.clashes.length > 0) {
    return (
      <>
        <ClashNotices availability={availability} timezone={timezone} />
        <NextSlots availability={availability} timezone={timezone} onSelectStart={onSelectStart} />
      </>
    );
  }
  const count = availability.missingMemberCount;
  return count > 0 ? (
    <Notice tone="amber" message={t('calendar.details.understaffed', { count })} />
  ) : (
    <Notice tone="green" icon={CircleCheck} message={t('calendar.availability.free')} />
  );
}

const styles = StyleSheet.create({
  slots: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  slot: {
    flexGrow: 1,
    flexDirection: 'column',
    justifyContent: 'center',
    gap: 0,
    paddingHorizontal: spacing.sm,
  },
});
