import type { Appointment } from '@slatebook/contracts';
import { useTranslation } from 'react-i18next';

import { Pill } from '../../../components';
import { STATUS_TONES } from '../appearance';

interface StatusPillProps {
  status: Appointment['status'];
}

export function StatusPill({ status }: StatusPillProps) {
  const { t } = useTranslation();
  return <Pill label={t(`calendar.status.${status}`)} tone={STATUS_TONES[status]} />;
}
