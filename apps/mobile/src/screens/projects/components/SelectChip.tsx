import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import { Chip, OptionSheet, type Option } from '../../../components';

const ANY = 'any';

interface SelectChipProps<Value extends string> {
  title: string;
  /** The option that clears the filter. */
  anyOption: Omit<Option, 'value'>;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

export function SelectChip<Value extends string>({
  title,
  anyOption,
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
        aria-label={`${title}: ${selectedOption?.label ?? anyOption.label}`}
        label={selectedOption?.label ?? title}
        trailingIcon={ChevronDown}
        isSelected={selectedOption !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<Value | typeof ANY>
        title={title}
        options={[{ value: ANY, ...anyOption }, ...options]}
        value={selectedOption?.value ?? ANY}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        onSelect={(choice) => onChange(choice === ANY ? undefined : choice)}
      />
    </>
  );
}
