import type { Project } from '@slatebook/contracts';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconTile, ListRow, RowGroup, Section } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/text';
import { PROJECT_STATUS_TONES } from '../project-status';

const COLLAPSED_COUNT = 4;

interface StatusHistoryProps {
  project: Project;
}

export function StatusHistory({ project: { statusHistory, createdAt } }: StatusHistoryProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const changes = isExpanded ? statusHistory : statusHistory.slice(0, COLLAPSED_COUNT);
  return (
    <Section title={t('projects.details.history')}>
      <RowGroup>
        {changes.map((change) => (
          <ListRow
            key={change.id}
            title={t('projects.details.historyChange', {
              from: t(`projects.status.${change.fromStatus}`),
              to: t(`projects.status.${change.toStatus}`),
            })}
            subtitle={joinDetails(change.actorName, formatDateTime(change.createdAt))}
            subtitleLineCount={2}
            leading={<IconTile icon={ArrowRight} tone={PROJECT_STATUS_TONES[change.toStatus]} />}
          />
        ))}
        {changes.length < statusHistory.length ? (
          <Button
            label={t('projects.details.fullHistory', { count: statusHistory.length })}
            variant="plain"
            onPress={() => setIsExpanded(true)}
          />
        ) : (
          <ListRow
            title={t('projects.details.created')}
            subtitle={formatDateTime(createdAt)}
            leading={<IconTile icon={Plus} tone="slate" />}
          />
        )}
      </RowGroup>
    </Section>
  );
}
