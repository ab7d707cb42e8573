import type { Service } from '@slatebook/contracts';

import { i18n } from '../../../i18n';
import { joinDetails } from '../../../utils/text';
import { formatDuration } from '../time-text';

/** For example `2 h · needs 2 people · 30 min buffer`. */
export function describeService({ durationMin, requiredMembers, bufferMin }: Service): string {
  return joinDetails(
    formatDuration(durationMin),
    i18n.t('services.services.needs', { count: requiredMembers }),
    bufferMin > 0 && i18n.t('calendar.details.buffer', { duration: formatDuration(bufferMin) }),
  );
}
