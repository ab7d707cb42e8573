import { useTranslation } from 'react-i18next';

import { useRefusedRows } from '../../../api/contact-imports-api';
import { getErrorMessage } from '../../../api/error-messages';
import {
  AppText,
  Button,
  fetchNextPageIfIdle,
  ListRow,
  ListSkeleton,
  Notice,
  QueryView,
  RowGroup,
  Section,
} from '../../../components';
import { joinDetails } from '../../../utils/text';

interface RefusedRowsProps {
  importId: string;
}

export function RefusedRows({ importId }: RefusedRowsProps) {
  const { t } = useTranslation();
  const query = useRefusedRows(importId);

  return (
    <Section title={t('contactFiles.result.refusedRows')}>
      <AppText variant="secondary">{t('contactFiles.result.refusedHint')}</AppText>
      <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {(rows) => (
          <RowGroup>
            {rows.map(({ rowNumber, name, reason, header, value }) => (
              <ListRow
                key={rowNumber}
                title={joinDetails(t('contactFiles.result.row', { number: rowNumber }), name)}
                subtitle={[t(`contactFiles.reasons.${reason}`), joinDetails(header, value)]
                  .join('\n')
                  .trim()}
                subtitleLineCount={5}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
      {query.isFetchNextPageError && <Notice tone="red" message={getErrorMessage(query.error)} />}
      {query.hasNextPage && (
        <Button
          label={t('contactFiles.result.showMore')}
          variant="secondary"
          isLoading={query.isFetchingNextPage}
          requiresNetwork
          onPress={() => fetchNextPageIfIdle(query)}
        />
      )}
    </Section>
  );
}
