import { useState, type ReactNode } from 'react';

import { OptionSheet, type Option } from '../overlays/OptionSheet';
import { PickerField, type PickerFieldProps } from './PickerField';

interface SelectFieldProps<Value extends string> extends Omit<
  PickerFieldProps,
  'valueText' | 'onPress'
> {
  options: Option<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
  /** Shown under the options, such as a create button. */
  renderFooter?(close: () => void): ReactNode;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  renderFooter,
  ...props
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <PickerField
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      <OptionSheet
        title={props.label}
        options={options}
        value={value}
        isVisible={isOpen}
        onSelect={onChange}
        onClose={closeSheet}
        footer={renderFooter?.(closeSheet)}
      />
    </>
  );
}
