import { spacing, tones } from '@slatebook/design-tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Chip, ChipGroup, DateField, Field, TimeField } from '../../../components';
import { useFontScale } from '../../../hooks/useFontScale';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatUtcOffset, isInCurrentYear } from '../../../utils/dates';
import { acceptPickedDate } from '../supported-dates';
import { useTimeTextWidth } from '../useTimeTextWidth';
import { findInstants, type WallClock } from '../wall-clock';
import { parseTimeInput, type TimeInput } from './schedule';

/** The icon, padding and border around the text of a field. */
const FIELD_INSET = 58;
const DATE_TEXT_WIDTHS = { currentYear: 86, otherYear: 126 };

interface TimeInputFieldsProps {
  name: 'start' | 'end';
  value: TimeInput;
  timezone: string;
  /** A repeated local time resolves to its first occurrence after this instant. */
  after?: number;
  error: string | undefined;
  hint?: string;
  hasClash?: boolean;
  onChange(value: TimeInput): void;
}

/** A date and a time in `timezone`, and a choice of offset when that local time occurs twice. */
export function TimeInputFields({
  name,
  value,
  timezone,
  after,
  error,
  hint,
  hasClash,
  onChange,
}: TimeInputFieldsProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const dateWidth =
    DATE_TEXT_WIDTHS[isInCurrentYear(value.date) ? 'currentYear' : 'otherYear'] * useFontScale();
  const timeWidth = useTimeTextWidth();
  const instants = findInstants(value, timezone);
  const changeWallClock = (changes: Partial<WallClock>) =>
    onChange(parseTimeInput({ ...value, ...changes }, timezone, after));

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <DateField
          label={t(`calendar.editor.${name}.date`)}
          value={value.date}
          onChange={(date) => acceptPickedDate(date, () => changeWallClock({ date }))}
          containerStyle={[styles.date, { flexBasis: dateWidth + FIELD_INSET }]}
        />
        <TimeField
          label={t(`calendar.editor.${name}.time`)}
          value={value.time}
          isInvalid={Boolean(error) || hasClash}
          onChange={(time) => changeWallClock({ time })}
          containerStyle={[styles.time, { flexBasis: timeWidth + FIELD_INSET }]}
        />
      </View>
      {error ? (
        <AppText role="alert" variant="secondary" color={tones.red.text}>
          {error}
        </AppText>
      ) : null}
      {hint ? <AppText variant="secondary">{hint}</AppText> : null}
      {instants.length > 1 && value.instant !== null && (
        <Field
          label={t('calendar.editor.repeatedTime', { time: formatTime(value.instant, timezone) })}
        >
          <ChipGroup>
            {instants.map((instant) => (
              <Chip
                key={instant}
                role="radio"
                label={`${formatTime(instant, timezone)} ${formatUtcOffset(timezone, instant)}`}
                isSelected={instant === value.instant}
                onPress={() => onChange({ ...value, instant })}
              />
            ))}
          </ChipGroup>
        </Field>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.md },
  date: { flexGrow: 4 },
  time: { flexGrow: 1 },
});
