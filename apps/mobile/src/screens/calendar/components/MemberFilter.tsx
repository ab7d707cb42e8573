import ChevronDown from 'lucide-react-native/icons/chevron-down';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveMembers, useMembersById } from '../../../api/members-api';
import { Avatar, Chip, IconButton, IconTile, OptionSheet, ToggleRow } from '../../../components';
import type { CalendarState } from '../useCalendarState';

const EVERYONE = '';

interface MemberFilterProps {
  calendar: CalendarState;
  /** Shows an icon only. The screen's subtitle names the selected member. */
  isCompact?: boolean;
}

export function MemberFilter({ calendar, isCompact }: MemberFilterProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { memberId = EVERYONE } = calendar;
  const everyoneLabel = t('calendar.filter.everyone');
  const name = useMembersById().get(memberId)?.name ?? everyoneLabel;
  const label = t('calendar.filter.label', { name });
  const isFiltered = memberId !== EVERYONE;
  const openSheet = () => setIsOpen(true);
  const memberOptions = useActiveMembers().map((member) => ({
    value: member.id,
    label: member.name,
    leading: <Avatar name={member.name} size={36} />,
  }));
  return (
    <>
      {isCompact ? (
        <IconButton
          icon={UsersRound}
          label={label}
          variant={isFiltered ? 'primary' : 'surface'}
          onPress={openSheet}
        />
      ) : (
        <Chip
          role="button"
          aria-label={label}
          aria-checked={undefined}
          label={name}
          icon={UsersRound}
          trailingIcon={ChevronDown}
          isSelected={isFiltered}
          onPress={openSheet}
        />
      )}
      <OptionSheet
        title={t('calendar.filter.title')}
        options={[
          { value: EVERYONE, label: everyoneLabel, leading: <IconTile icon={UsersRound} /> },
          ...memberOptions,
        ]}
        value={memberId}
        isVisible={isOpen}
        onSelect={(value) => calendar.setMemberId(value || undefined)}
        onClose={() => setIsOpen(false)}
        footer={
          <ToggleRow
            isCompact
            label={t('calendar.filter.showCancelled')}
            value={calendar.showsCancelled}
            onChange={calendar.setShowsCancelled}
          />
        }
      />
    </>
  );
}
