import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';

import type { BoardFilters } from '../../../api/board-api';
import { useActiveMembers } from '../../../api/members-api';
import { Avatar, Chip, ChipRow, IconTile } from '../../../components';
import { useMembership } from '../../../hooks/useMembership';
import { getTypeOptions } from '../project-types';
import { SelectChip } from './SelectChip';

interface FilterChipsProps {
  filters: BoardFilters;
  overdueCount: number | undefined;
  onChange(changes: BoardFilters): void;
}

export function FilterChips({ filters, overdueCount, onChange }: FilterChipsProps) {
  const { t } = useTranslation();
  const memberId = useMembership().id;
  const isMine = filters.assigneeId === memberId;
  const colleagueOptions = useActiveMembers()
    .filter(({ id }) => id !== memberId)
    .map(({ id, name }) => ({ value: id, label: name, leading: <Avatar name={name} size={36} /> }));
  return (
    <ChipRow>
      <Chip
        label={t('projects.filters.mine')}
        isSelected={isMine}
        onPress={() => onChange({ assigneeId: isMine ? undefined : memberId })}
      />
      <Chip
        label={t('projects.filters.overdue')}
        count={overdueCount}
        isSelected={Boolean(filters.overdue)}
        onPress={() => onChange({ overdue: filters.overdue ? undefined : true })}
      />
      <SelectChip
        title={t('projects.filters.type')}
        anyOption={{ label: t('projects.filters.anyType') }}
        options={getTypeOptions()}
        value={filters.type}
        onChange={(type) => onChange({ type })}
      />
      {colleagueOptions.length > 0 && (
        <SelectChip
          title={t('projects.filters.assignee')}
          anyOption={{
            label: t('projects.filters.everyone'),
            leading: <IconTile icon={UsersRound} />,
          }}
          options={colleagueOptions}
          value={filters.assigneeId}
          onChange={(assigneeId) => onChange({ assigneeId })}
        />
      )}
    </ChipRow>
  );
}
