import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components';
import { getTimezoneCity } from '../../../utils/dates';
import { useCalendarTimezone } from '../useCalendarTimezone';

const TIMEZONE_SOURCES = [
  { source: 'member', icon: UserRound },
  { source: 'location', icon: MapPin },
] as const;

interface TimezoneChipsProps {
  hidesIcons?: boolean;
}

export function TimezoneChips({ hidesIcons }: TimezoneChipsProps) {
  const { t } = useTranslation();
  const { source: selectedSource, timezones, setSource } = useCalendarTimezone();
  return TIMEZONE_SOURCES.map(({ source, icon }) => (
    <Chip
      key={source}
      role="radio"
      icon={hidesIcons ? undefined : icon}
      label={t(`calendar.timezone.${source}`, { city: getTimezoneCity(timezones[source]) })}
      isSelected={source === selectedSource}
      onPress={() => setSource(source)}
    />
  ));
}
