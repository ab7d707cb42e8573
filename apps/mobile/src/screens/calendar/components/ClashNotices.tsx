import type { Availability, Clash } from '@slatebook/contracts';
import { spacing } from '@slatebook/design-tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { convertToInterval, hasOverlap } from '../day-geometry';
import { formatDuration, formatTimeRange } from '../time-text';

interface ClashNoticesProps {
  availability: Availability;
  timezone: string;
}

/** A notice for each clashing member or resource, with a line for each of its appointments. */
export function ClashNotices({ availability, timezone }: ClashNoticesProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { clashes } = availability;
  const namesById = new Map(clashes.map(({ id, name }) => [id, name]));

  function describeClash(clash: Clash): string {
    const isBufferOnly = !hasOverlap(convertToInterval(clash), convertToInterval(availability));
    return [
      formatTimeRange(clash, timezone, formatters),
      clash.serviceName,
      isBufferOnly &&
        t('calendar.availability.buffer', { duration: formatDuration(clash.bufferMin) }),
    ]
      .filter(Boolean)
      .join(', ');
  }

  return (
    <View style={styles.notices}>
      {[...namesById].map(([id, name]) => (
        <Notice
          key={id}
          tone="red"
          title={t('calendar.availability.clash', { name })}
          message={clashes
            .filter((clash) => clash.id === id)
            .map(describeClash)
            .join('\n')}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm },
});
