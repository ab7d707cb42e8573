import type { Template } from '@slatebook/contracts';

import { ListRow } from '../../../components';
import { TemplateApprovalPill } from './TemplateApprovalPill';
import { TemplateThumbnail } from './TemplateThumbnail';

interface TemplateRowProps {
  template: Template;
  subtitle: string;
  isSelected?: boolean;
  onPress(): void;
}

export function TemplateRow({ template, ...rowProps }: TemplateRowProps) {
  return (
    <ListRow
      title={template.name}
      leading={<TemplateThumbnail template={template} />}
      trailing={<TemplateApprovalPill approval={template.approval} />}
      wrapsTrailing
      {...rowProps}
    />
  );
}
