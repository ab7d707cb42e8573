import type { Service } from '@slatebook/contracts';

import { i18n } from '../../../i18n';
import { joinDetails } from '../../../utils/text';
import { formatDuration } from '../time-text';

/** For example `2 h · 2 people · 30 min buffer`. */
export function describeService({ durationMin, requiredMembers, bufferMin }: Service): string {
  const parts = [
    formatDuration(durationMin),
    i18n.t('services.services.people', { count: requiredMembers }),
    bufferMin > 0 && i18n.t('calendar.details.buffer', { duration: formatDuration(bufferMin) }),
  ];
  // With no-break spaces inside each part, a line wraps only between parts.
  return joinDetails(...parts.map((part) => part && part.replace(/ /g, '\u00A0')));
}
