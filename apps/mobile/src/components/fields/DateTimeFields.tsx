import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';

import { useFormatters } from '../../hooks/useFormatters';
import { useWorkspace } from '../../hooks/useMembership';
import { usePlatformServices } from '../../services/platform-services';
import { getDateKey, type DateKey } from '../../utils/dates';
import { PickerField, type PickerFieldProps } from './PickerField';

type SharedProps = Omit<PickerFieldProps, 'valueText' | 'onPress' | 'icon'> & {
  onChange(value: string): void;
};

interface SystemPickerFieldProps extends SharedProps, Pick<PickerFieldProps, 'valueText' | 'icon'> {
  mode: 'date' | 'time';
  pickerValue: string;
}

function SystemPickerField({ mode, pickerValue, onChange, ...props }: SystemPickerFieldProps) {
  const { DateTimePicker } = usePlatformServices().views;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField onPress={() => setIsOpen(true)} {...props} />
      <DateTimePicker
        mode={mode}
        title={props.label}
        value={pickerValue}
        isVisible={isOpen}
        onDismiss={() => setIsOpen(false)}
        onConfirm={(value) => {
          setIsOpen(false);
          onChange(value);
        }}
      />
    </>
  );
}

interface DateFieldProps extends SharedProps {
  value: DateKey | null;
  /** Where the picker opens while there is no value. Defaults to today. */
  suggestedValue?: DateKey | null;
}

export function DateField({ value, suggestedValue, ...props }: DateFieldProps) {
  const { formatDate } = useFormatters();
  const today = getDateKey(Date.now(), useWorkspace().timezone);
  return (
    <SystemPickerField
      mode="date"
      icon={CalendarDays}
      valueText={value ? formatDate(value, 'medium') : undefined}
      pickerValue={value ?? suggestedValue ?? today}
      {...props}
    />
  );
}

interface TimeFieldProps extends SharedProps {
  /** `HH:mm`. */
  value: string;
}

export function TimeField({ value, ...props }: TimeFieldProps) {
  const { formatTime } = useFormatters();
  const valueText = formatTime(`1970-01-01T${value}:00Z`, 'UTC');
  return (
    <SystemPickerField
      mode="time"
      icon={Clock}
      valueText={valueText}
      pickerValue={value}
      {...props}
    />
  );
}
