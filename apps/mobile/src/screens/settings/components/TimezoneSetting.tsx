import { useRegionalOptions } from '../../../api/account-api';
import { SelectField } from '../../../components';
import { formatTimezone } from '../../../utils/dates';
import { buildTimezoneOptions } from '../../auth/regional-options';

interface TimezoneSettingProps {
  label: string;
  hint: string;
  value: string;
  disabled: boolean;
  onChange(timezone: string): void;
}

/** Shows `value` with its offset, also before the list of timezones has loaded. */
export function TimezoneSetting({ value, ...props }: TimezoneSettingProps) {
  const timezones = useRegionalOptions().data?.timezones ?? [];
  const options = buildTimezoneOptions({ timezones }, value).map((option) =>
    option.value === value ? { ...option, label: formatTimezone(value) } : option,
  );
  return <SelectField options={options} value={value} {...props} />;
}
