import type { OpportunityStatusTotals } from '@slatebook/contracts';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '../../../components';
import { OPPORTUNITY_STATUSES, type OpportunityStatus } from '../opportunity-text';

interface StatusFilterProps {
  value: OpportunityStatus;
  totals?: OpportunityStatusTotals;
  onChange(status: OpportunityStatus): void;
}

export function StatusFilter({ value, totals, onChange }: StatusFilterProps) {
  const { t } = useTranslation();
  return (
    <ChipGroup>
      {OPPORTUNITY_STATUSES.map((status) => (
        <Chip
          key={status}
          label={t(`funnels.status.${status}`)}
          count={totals?.[status].count}
          isSelected={status === value}
          onPress={() => onChange(status)}
        />
      ))}
    </ChipGroup>
  );
}
