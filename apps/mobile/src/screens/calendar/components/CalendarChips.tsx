import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveMembers, useMembersById } from '../../../api/members-api';
import { Avatar, Chip, IconTile, OptionSheet, ToggleRow } from '../../../components';
import { getTimezoneCity } from '../../../utils/dates';
import type { CalendarState } from '../useCalendarState';
import { useCalendarTimezone } from '../useCalendarTimezone';

const TIMEZONE_SOURCES = [
  { source: 'member', icon: UserRound },
  { source: 'location', icon: MapPin },
] as const;
const EVERYONE = '';

export function TimezoneChips() {
  const { t } = useTranslation();
  const { source: selectedSource, timezones, setSource } = useCalendarTimezone();
  return TIMEZONE_SOURCES.map(({ source, icon }) => (
    <Chip
      key={source}
      role="radio"
      icon={icon}
      label={t(`calendar.timezone.${source}`, { city: getTimezoneCity(timezones[source]) })}
      isSelected={source === selectedSource}
      onPress={() => setSource(source)}
    />
  ));
}

interface MemberFilterChipProps {
  calendar: CalendarState;
}

export function MemberFilterChip({ calendar }: MemberFilterChipProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { memberId = EVERYONE } = calendar;
  const everyoneLabel = t('calendar.filter.everyone');
  const name = useMembersById().get(memberId)?.name ?? everyoneLabel;
  const memberOptions = useActiveMembers().map((member) => ({
    value: member.id,
    label: member.name,
    leading: <Avatar name={member.name} size={36} />,
  }));
  return (
    <>
      <Chip
        role="button"
        aria-label={t('calendar.filter.label', { name })}
        aria-checked={undefined}
        label={name}
        icon={UsersRound}
        trailingIcon={ChevronDown}
        isSelected={memberId !== EVERYONE}
        onPress={() => setIsOpen(true)}
      />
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
