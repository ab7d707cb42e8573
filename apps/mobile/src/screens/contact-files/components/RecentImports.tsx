import { useTranslation } from 'react-i18next';

import { useRecentImports } from '../../../api/contact-imports-api';
import { ListRow, Pill, RowGroup, Section } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/text';

const STATUS_TONES = { running: 'blue', completed: 'green', failed: 'red' } as const;

interface RecentImportsProps {
  onOpenImport(importId: string): void;
}

/** Leads back to an import that was left running, and to earlier results. */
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
