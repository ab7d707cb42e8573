import Check from 'lucide-react-native/icons/check';

import { Chip, ChipGroup } from '../Chip';
import { Field, type FieldProps } from './Field';

interface MultiChoiceFieldProps extends FieldProps {
  options: { value: string; label: string; isInvalid?: boolean }[];
  values: string[];
  onChange(values: string[]): void;
}

/** Picks any number of a few options, such as team members. */
export function MultiChoiceField({
  options,
  values,
  onChange,
  ...fieldProps
}: MultiChoiceFieldProps) {
  return (
    <Field {...fieldProps}>
      <ChipGroup>
        {options.map(({ value, label, isInvalid }) => {
          const isSelected = values.includes(value);
          const toggledValues = isSelected
            ? values.filter((other) => other !== value)
            : [...values, value];
          return (
            <Chip
              key={value}
              label={label}
              icon={isSelected ? Check : undefined}
              isSelected={isSelected}
              isInvalid={isInvalid}
              onPress={() => onChange(toggledValues)}
            />
          );
        })}
      </ChipGroup>
    </Field>
  );
}
