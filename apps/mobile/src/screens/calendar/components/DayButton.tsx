import { colors, radii } from '@slatebook/design-tokens';
import { StyleSheet, View } from 'react-native';

import { AppText, Touchable } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import type { DateKey } from '../../../utils/dates';

const MAX_FONT_SCALE = 1.2;

interface DayButtonProps {
  date: DateKey;
  isToday: boolean;
  isSelected: boolean;
  onPress(): void;
}

export function DayButton({ date, isToday, isSelected, onPress }: DayButtonProps) {
  const { formatDate } = useFormatters();
  const todayColor = isToday ? colors.primary : undefined;
  const color = isSelected ? colors.onPrimary : todayColor;
  return (
    <Touchable
      aria-label={formatDate(date, 'long')}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={styles.button}
    >
      <View style={[styles.content, isSelected && styles.selected]}>
        <AppText
          variant="caption"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {formatDate(date, 'weekday')}
        </AppText>
        <AppText variant="heading" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {Number(date.slice(8))}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center' },
  content: {
    width: '100%',
    maxWidth: 52,
    alignItems: 'center',
    paddingVertical: 7,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.primary },
});
