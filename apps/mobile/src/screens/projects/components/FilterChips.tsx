import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BoardFilters } from '../../../api/board-api';
import { useActiveMembers } from '../../../api/members-api';
import { Avatar, Chip, ChipRow, OptionSheet, type Option } from '../../../components';
import { useMembership } from '../../../hooks/useMembership';
import { getTypeOptions } from '../project-types';

const ANY = 'any';

interface SelectChipProps<Value extends string> {
  title: string;
  /** The option that clears the filter. */
  anyLabel: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

function SelectChip<Value extends string>({
  title,
  anyLabel,
  options,
  value,
  onChange,
}: SelectChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        role="button"
        aria-checked={undefined}
        aria-label={`${title}: ${selectedOption?.label ?? anyLabel}`}
        label={selectedOption?.label ?? title}
        trailingIcon={ChevronDown}
        isSelected={selectedOption !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<Value | typeof ANY>
        title={title}
        options={[{ value: ANY, label: anyLabel }, ...options]}
        value={selectedOption?.value ?? ANY}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        onSelect={(choice) => onChange(choice === ANY ? undefined : choice)}
      />
    </>
  );
}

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
    .map(({ id, name }) => ({ value: id, label: name, leading: <Avatar name={name} size={32} /> }));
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
        anyLabel={t('projects.filters.anyType')}
        options={getTypeOptions()}
        value={filters.type}
        onChange={(type) => onChange({ type })}
      />
      {colleagueOptions.length > 0 && (
        <SelectChip
          title={t('projects.filters.assignee')}
          anyLabel={t('projects.filters.everyone')}
          options={colleagueOptions}
          value={filters.assigneeId}
          onChange={(assigneeId) => onChange({ assigneeId })}
        />
      )}
    </ChipRow>
  );
}
