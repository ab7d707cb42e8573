import { colors } from '@slatebook/design-tokens';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, type ViewStyle } from 'react-native';

import { useAppNavigation } from '../../../navigation/navigation-actions';
import { useIsOnline } from '../../../stores/connection-store';
import { useCanBook } from '../useCanBook';

interface EmptySlotProps {
  /** Names the slot for a screen reader. */
  label: string;
  instant: number;
  memberId?: string;
  resourceId?: string;
  frame: ViewStyle;
}

/** An hour of a grid, behind its entries. Pressing it starts a booking at `instant`. */
export function EmptySlot({ label, instant, memberId, resourceId, frame }: EmptySlotProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  if (!useCanBook()) return null;
  const startUtc = new Date(instant).toISOString();
  return (
    <Pressable
      role="button"
      aria-label={t('calendar.bookSlot', { slot: label })}
      disabled={!isOnline}
      onPress={() => navigation.navigate('AppointmentEditor', { startUtc, memberId, resourceId })}
      style={({ pressed }) => [styles.slot, frame, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute' },
  pressed: { backgroundColor: colors.columnActive },
});
