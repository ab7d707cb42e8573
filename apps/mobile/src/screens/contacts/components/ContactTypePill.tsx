import type { Contact } from '@slatebook/contracts';
import { useTranslation } from 'react-i18next';

import { Pill } from '../../../components';

interface ContactTypePillProps {
  type: Contact['type'];
}

export function ContactTypePill({ type }: ContactTypePillProps) {
  const { t } = useTranslation();
  return <Pill label={t(`contacts.type.${type}`)} tone={type === 'client' ? 'blue' : 'amber'} />;
}
