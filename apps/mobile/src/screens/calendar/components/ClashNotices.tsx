import type { Availability, Clash } from '@slatebook/contracts';
import { spacing } from '@slatebook/design-tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { getDateKey } from '../../../utils/dates';
import { convertToInterval, hasOverlap } from '../day-geometry';
import { formatDuration, formatSlot, formatTimeRange } from '../time-text';

interface ClashNoticesProps {
  availability: Availability;
  timezone: string;
}

/** A notice for each clashing appointment, naming the members and resources that it holds. */
export function ClashNotices({ availability, timezone }: ClashNoticesProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();

  function describeClash(clash: Clash): string {
    const isBufferOnly = !hasOverlap(convertToInterval(clash), convertToInterval(availability));
    const instants = [clash.startUtc, availability.startUtc, availability.endUtc];
    const isSameDate = new Set(instants.map((instant) => getDateKey(instant, timezone))).size === 1;
    const formatTimes = isSameDate ? formatTimeRange : formatSlot;
    return [
      formatTimes(clash, timezone, formatters),
      clash.serviceName,
      isBufferOnly &&
        t('calendar.availability.buffer', { duration: formatDuration(clash.bufferMin) }),
    ]
      .filter(Boolean)
      .join(', ');
  }

  const namesByMessage = new Map<string, string[]>();
  for (const clash of availability.clashes) {
    const message = describeClash(clash);
    namesByMessage.set(message, [...(namesByMessage.get(message) ?? []), clash.name]);
  }

  return (
    <View style={styles.notices}>
      {[...namesByMessage].map(([message, names]) => (
        <Notice
          key={message}
          tone="red"
          title={t('calendar.availability.clash', {
            count: names.length,
            others: names.slice(0, -1).join(', '),
            last: names.at(-1),
          })}
          message={message}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm },
});
