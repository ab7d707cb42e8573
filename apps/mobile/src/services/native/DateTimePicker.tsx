import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { colors } from '@slatebook/design-tokens';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { uses24HourClock } from 'react-native-localize';

import { Button, Sheet } from '../../components';
import type { DateTimePickerProps } from '../views';

// The picker works in UTC, so the device's timezone and its DST gaps never shift a value.
const PICKER_TIMEZONE = 'UTC';

type Mode = DateTimePickerProps['mode'];

function parseValue(mode: Mode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

function formatValue(mode: Mode, date: Date): string {
  const [datePart = '', timePart = ''] = date.toISOString().split('T');
  return mode === 'date' ? datePart : timePart.slice(0, 5);
}

function openAndroidDialog({ mode, value, onConfirm, onDismiss }: DateTimePickerProps): void {
  DateTimePickerAndroid.open({
    mode,
    value: parseValue(mode, value),
    timeZoneName: PICKER_TIMEZONE,
    is24Hour: uses24HourClock(),
    onValueChange: (_event, date) => onConfirm(formatValue(mode, date)),
    onDismiss,
  });
}

function AndroidDialog(props: DateTimePickerProps) {
  // Only `isVisible` opens the dialog: other props change while it is open.
  const propsRef = useRef(props);
  propsRef.current = props;
  useEffect(() => {
    if (props.isVisible) openAndroidDialog(propsRef.current);
  }, [props.isVisible]);
  return null;
}

function IosSheet({ mode, title, value, isVisible, onConfirm, onDismiss }: DateTimePickerProps) {
  const { t } = useTranslation();
  const [pickedValue, setPickedValue] = useState<string>();
  const shownValue = pickedValue ?? value;
  return (
    <Sheet
      title={title}
      isVisible={isVisible}
      onClose={onDismiss}
      onHidden={() => setPickedValue(undefined)}
      footer={<Button label={t('common.actions.done')} onPress={() => onConfirm(shownValue)} />}
    >
      <SystemPicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={parseValue(mode, shownValue)}
        timeZoneName={PICKER_TIMEZONE}
        accentColor={colors.primary}
        themeVariant="light"
        style={styles.picker}
        onValueChange={(_event, date) => setPickedValue(formatValue(mode, date))}
      />
    </Sheet>
  );
}

export function DateTimePicker(props: DateTimePickerProps) {
  return Platform.OS === 'android' ? <AndroidDialog {...props} /> : <IosSheet {...props} />;
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
