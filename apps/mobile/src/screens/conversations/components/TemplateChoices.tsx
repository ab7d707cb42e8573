import type { TemplatePreview } from '@slatebook/contracts';
import { useTranslation } from 'react-i18next';

import type { ListQuery } from '../../../api/queries';
import { Button, fetchNextPageIfIdle, RowGroup } from '../../../components';
import { joinDetails } from '../../../utils/text';
import { TemplateRow } from '../../templates/components/TemplateRow';

interface TemplateChoicesProps {
  query: ListQuery<TemplatePreview>;
  selectedId: string;
  /** Otherwise the selected template is highlighted. */
  omitsSelected?: boolean;
  onSelect(templateId: string): void;
}

export function TemplateChoices({
  query,
  selectedId,
  omitsSelected,
  onSelect,
}: TemplateChoicesProps) {
  const { t } = useTranslation();
  const previews = (query.data ?? []).filter(
    ({ template }) => !omitsSelected || template.id !== selectedId,
  );

  function describePreview({ template, segments }: TemplatePreview): string {
    if (template.approval !== 'approved') return t('conversations.picker.notSendable');
    const excerpt = segments
      .map(({ text, variable, isMissing }) =>
        variable && isMissing ? `[${t(`templates.variables.${variable}`)}]` : text,
      )
      .join('');
    return joinDetails(template.media && t('conversations.list.video'), excerpt);
  }

  return (
    <>
      {previews.length > 0 && (
        <RowGroup>
          {previews.map((preview) => (
            <TemplateRow
              key={preview.template.id}
              template={preview.template}
              subtitle={describePreview(preview)}
              isSelected={preview.template.id === selectedId}
              onPress={() => onSelect(preview.template.id)}
            />
          ))}
        </RowGroup>
      )}
      {query.hasNextPage && (
        <Button
          label={t('conversations.picker.showMore')}
          variant="plain"
          isLoading={query.isFetchingNextPage}
          onPress={() => fetchNextPageIfIdle(query)}
        />
      )}
    </>
  );
}
