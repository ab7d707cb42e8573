import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components';
import { usePlatformServices } from '../../../services/platform-services';
import { acceptPickedDate } from '../supported-dates';
import type { CalendarState } from '../useCalendarState';

interface GoToDateButtonProps {
  calendar: CalendarState;
}

export function GoToDateButton({ calendar }: GoToDateButtonProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = usePlatformServices().views;
  const [isOpen, setIsOpen] = useState(false);
  const label = t('calendar.goToDate');
  return (
    <>
      <IconButton icon={CalendarSearch} label={label} onPress={() => setIsOpen(true)} />
      <DateTimePicker
        mode="date"
        title={label}
        value={calendar.date}
        isVisible={isOpen}
        onDismiss={() => setIsOpen(false)}
        onConfirm={(date) => {
          setIsOpen(false);
          acceptPickedDate(date, calendar.setDate);
        }}
      />
    </>
  );
}
