import type { Appointment } from '@slatebook/contracts';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import MailX from 'lucide-react-native/icons/mail-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getClashDetails, useSaveAppointment } from '../../../api/appointments-api';
import { getErrorMessage } from '../../../api/error-messages';
import { ActionSheet, AppText, Chip, ChipGroup, Notice, Section } from '../../../components';
import { useCalendarTimezone } from '../useCalendarTimezone';
import { ClashNotices } from './ClashNotices';

const STATUSES = ['scheduled', 'confirmed', 'done', 'no_show', 'cancelled'] as const;

interface StatusControlProps {
  appointment: Appointment;
}

/** Sets any status. Cancelling asks first, and reactivating can be refused with a clash. */
export function StatusControl({ appointment }: StatusControlProps) {
  const { t } = useTranslation();
  const { timezone } = useCalendarTimezone();
  const [isCancelOpen, setIsCancelOpen] = useState(false);
  const { mutate: saveChanges, error, isPending } = useSaveAppointment(appointment.id);
  const hasEnded = Date.parse(appointment.endUtc) <= Date.now();
  const availability = getClashDetails(error);

  function selectStatus(status: Appointment['status']): void {
    if (status === appointment.status) return;
    if (status === 'cancelled') setIsCancelOpen(true);
    else saveChanges({ status });
  }

  return (
    <Section title={t('calendar.details.status')}>
      <ChipGroup>
        {STATUSES.map((status) => (
          <Chip
            key={status}
            role="radio"
            label={t(`calendar.status.${status}`)}
            isSelected={status === appointment.status}
            disabled={isPending}
            requiresNetwork
            onPress={() => selectStatus(status)}
          />
        ))}
      </ChipGroup>
      {availability && (
        <>
          <ClashNotices availability={availability} timezone={timezone} />
          <AppText variant="secondary">{t('calendar.details.slotTaken')}</AppText>
        </>
      )}
      {error && !availability && <Notice tone="red" message={getErrorMessage(error)} />}
      <ActionSheet
        title={t('calendar.details.cancelTitle')}
        isVisible={isCancelOpen}
        onClose={() => setIsCancelOpen(false)}
        actions={[
          !hasEnded && {
            label: t('calendar.details.cancelAndNotify', { name: appointment.contactName }),
            description: t('calendar.details.cancelAndNotifyHint'),
            icon: CalendarX,
            isDestructive: true,
            onPress: () => saveChanges({ status: 'cancelled' }),
          },
          {
            label: t(hasEnded ? 'calendar.details.cancelEnded' : 'calendar.details.cancelSilently'),
            icon: hasEnded ? CalendarX : MailX,
            isDestructive: true,
            onPress: () => saveChanges({ status: 'cancelled', notifyContact: false }),
          },
        ]}
      />
    </Section>
  );
}
