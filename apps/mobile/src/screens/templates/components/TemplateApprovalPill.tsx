import type { Template } from '@slatebook/contracts';
import type { Tone } from '@slatebook/design-tokens';
import { useTranslation } from 'react-i18next';

import { Pill } from '../../../components';

const APPROVAL_TONES: Record<Template['approval'], Tone> = {
  pending: 'amber',
  approved: 'green',
  rejected: 'red',
};

interface TemplateApprovalPillProps {
  approval: Template['approval'];
}

export function TemplateApprovalPill({ approval }: TemplateApprovalPillProps) {
  const { t } = useTranslation();
  return <Pill label={t(`templates.approval.${approval}`)} tone={APPROVAL_TONES[approval]} />;
}
