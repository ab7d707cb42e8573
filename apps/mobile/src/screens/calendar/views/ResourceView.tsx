import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { useResources } from '../../../api/services-api';
import { Button, EmptyState, ScreenScrollView } from '../../../components';
import { useAccess } from '../../../hooks/useMembership';
import { useAppNavigation } from '../../../navigation/navigation-actions';
import { TodayButtonSpacer } from '../components/TodayButton';
import { useCalendarRefresh } from '../useCalendarRefresh';
import type { CalendarState } from '../useCalendarState';
import { useDaysQuery } from '../useDaysQuery';
import { GridFallback } from './GridFallback';
import { ResourceTimeline } from './ResourceTimeline';

interface ResourceViewProps {
  calendar: CalendarState;
  isCompact: boolean;
}

/** The service calendar. */
export function ResourceView({ calendar, isCompact }: ResourceViewProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEditResources = useAccess('settings');
  const refreshCalendar = useCalendarRefresh();
  const { date, timezone, memberId } = calendar;
  const entryQuery = useDaysQuery({ firstDate: date, timezone, memberId });
  const resourceQuery = useResources();
  if (!resourceQuery.data) return <GridFallback query={resourceQuery} />;
  if (!entryQuery.data) return <GridFallback query={entryQuery} />;

  const hasResources = resourceQuery.data.some((resource) => !resource.isArchived);
  return (
    <ScreenScrollView isFullWidth onRefresh={refreshCalendar}>
      {!hasResources && (
        <EmptyState
          icon={Camera}
          title={t('calendar.resources.emptyTitle')}
          message={t('calendar.resources.emptyMessage')}
        >
          {canEditResources && (
            <Button
              label={t('services.resources.add')}
              icon={Plus}
              requiresNetwork
              onPress={() => navigation.navigate('ResourceEditor')}
            />
          )}
        </EmptyState>
      )}
      {(hasResources || entryQuery.data.length > 0) && (
        <ResourceTimeline
          key={`${date}/${timezone}`}
          calendar={calendar}
          resources={resourceQuery.data}
          entries={entryQuery.data}
          isCompact={isCompact}
        />
      )}
      {isCompact && <TodayButtonSpacer />}
    </ScreenScrollView>
  );
}
