import { useTranslation } from 'react-i18next';

import { useRecentImports } from '../../../api/contact-imports-api';
import { ListRow, Pill, RowGroup, Section } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/text';

const STATUS_TONES = { running: 'blue', completed: 'green', failed: 'red' } as const;

interface RecentImportsProps {
  onOpenImport(importId: string): void;
}

/** Lists the latest started imports. A row reopens its progress or its result. */
export function RecentImports({ onOpenImport }: RecentImportsProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const imports = useRecentImports().data ?? [];
  if (imports.every(({ status }) => status === 'preview')) return null;

  return (
    <Section title={t('contactFiles.pick.recent')}>
      <RowGroup>
        {imports.map(
          ({ id, fileName, status, rowCount, createdAt }) =>
            status !== 'preview' && (
              <ListRow
                key={id}
                title={fileName}
                subtitle={joinDetails(
                  t('contactFiles.rowCount', { count: rowCount }),
                  formatDateTime(createdAt),
                )}
                subtitleLineCount={2}
                trailing={
                  <Pill label={t(`contactFiles.status.${status}`)} tone={STATUS_TONES[status]} />
                }
                onPress={() => onOpenImport(id)}
              />
            ),
        )}
      </RowGroup>
    </Section>
  );
}
