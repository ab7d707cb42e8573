import { colors, radii, shadows, sizes } from '@slatebook/design-tokens';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button, IconButton } from '../../../components';
import { useIsOnline } from '../../../stores/connection-store';
import type { CalendarLayout } from '../calendar-layout';
import { useCalendarRefresh } from '../useCalendarRefresh';
import type { CalendarState } from '../useCalendarState';
import { DateStepper } from './DateStepper';
import { GoToDateButton } from './GoToDateButton';

function RefreshButton() {
  const { t } = useTranslation();
  const refreshCalendar = useCalendarRefresh();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (isRefreshing && isOnline) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.text}
        style={styles.spinner}
      />
    );
  }
  return (
    <IconButton
      icon={RefreshCw}
      label={t('calendar.refresh')}
      requiresNetwork
      onPress={() => {
        setIsRefreshing(true);
        void refreshCalendar().finally(() => setIsRefreshing(false));
      }}
    />
  );
}

interface CalendarActionsProps {
  calendar: CalendarState;
  layout: CalendarLayout;
  onBook: (() => void) | undefined;
}

/** The header's buttons. */
export function CalendarActions({ calendar, layout, onBook }: CalendarActionsProps) {
  const { t } = useTranslation();
  const { isCompact, hasHeaderStepper } = layout;
  const bookProps = {
    icon: Plus,
    label: t('calendar.book'),
    requiresNetwork: true,
    onPress: onBook,
  };
  return (
    <>
      {hasHeaderStepper && <DateStepper calendar={calendar} />}
      <GoToDateButton calendar={calendar} />
      <RefreshButton />
      {onBook && isCompact && <IconButton variant="primary" {...bookProps} />}
      {onBook && !isCompact && <Button size="header" {...bookProps} />}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
});
