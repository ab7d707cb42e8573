import type { Template, TemplateVariable } from '@slatebook/contracts';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components';
import { joinDetails } from '../../../utils/text';
import { parseBody } from '../template-body';
import { TemplateApprovalPill } from './TemplateApprovalPill';
import { TemplateThumbnail } from './TemplateThumbnail';

const MAX_EXCERPT_LENGTH = 200;

interface TemplateRowProps {
  template: Template;
  variables: TemplateVariable[] | undefined;
  onPress(): void;
}

export function TemplateRow({ template, variables = [], onPress }: TemplateRowProps) {
  const { t } = useTranslation();
  const excerpt = parseBody(template.body, variables)
    .map(({ text }) => text)
    .join('')
    .replace(/\s+/g, ' ')
    .slice(0, MAX_EXCERPT_LENGTH);
  return (
    <ListRow
      title={template.name}
      subtitle={joinDetails(t(`templates.channel.${template.channel}`), excerpt)}
      leading={<TemplateThumbnail template={template} />}
      trailing={<TemplateApprovalPill approval={template.approval} />}
      onPress={onPress}
    />
  );
}
