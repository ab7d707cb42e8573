import type { RemovalPreview } from '@slatebook/contracts';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';

import { AppText, Field, IconTile, ListRow, Notice, RowGroup } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/text';

interface HandoverSummaryProps {
  preview: RemovalPreview;
  successorName: string;
}

export function HandoverSummary({ preview, successorName }: HandoverSummaryProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { contactCount, projectCount, appointmentCount, clashes } = preview;
  const rows = [
    { name: 'contacts', icon: UsersRound, count: contactCount },
    { name: 'projects', icon: SquareKanban, count: projectCount },
    { name: 'appointments', icon: CalendarDays, count: appointmentCount - clashes.length },
  ] as const;

  return (
    <>
      <Field label={t('team.removal.handover')}>
        <RowGroup>
          {rows.map(({ name, icon, count }) => (
            <ListRow
              key={name}
              testID={`handover-${name}`}
              title={t(`team.removal.${name}`)}
              leading={<IconTile icon={icon} />}
              trailing={<AppText variant="heading">{count}</AppText>}
            />
          ))}
        </RowGroup>
      </Field>
      {clashes.length > 0 && (
        <>
          <Notice
            tone="amber"
            icon={TriangleAlert}
            title={t('team.removal.clashTitle', { name: successorName, count: clashes.length })}
            message={t('team.removal.clashMessage', { count: clashes.length })}
          />
          <RowGroup>
            {clashes.map(({ id, serviceName, contactName, startUtc }) => (
              <ListRow
                key={id}
                title={joinDetails(serviceName, contactName)}
                subtitle={formatDateTime(startUtc)}
                leading={<IconTile icon={CalendarX} tone="amber" />}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
