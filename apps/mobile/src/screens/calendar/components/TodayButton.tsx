import { shadows, spacing } from '@slatebook/design-tokens';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components';
import { useBottomInset } from '../../../hooks/usePane';

/** The height that scrolling content leaves free for the button. */
export const TODAY_BUTTON_CLEARANCE = 60;

interface TodayButtonProps {
  onPress(): void;
}

/** Floats over a compact calendar while today is not shown, opposite the dates and times. */
export function TodayButton({ onPress }: TodayButtonProps) {
  const { t } = useTranslation();
  const bottom = useBottomInset() + spacing.gutter;
  return (
    <Button
      label={t('common.dates.today')}
      icon={CalendarDays}
      size="small"
      onPress={onPress}
      style={[styles.button, { bottom }]}
    />
  );
}

export function TodayButtonSpacer() {
  return <View style={styles.spacer} />;
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: spacing.gutter + spacing.sm, boxShadow: shadows.floating },
  spacer: { height: TODAY_BUTTON_CLEARANCE - spacing.gutter },
});
