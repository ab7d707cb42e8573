import X from 'lucide-react-native/icons/x';

import { Chip } from '../../../components';

interface RemovableChipProps {
  label: string;
  /** The accessible name. */
  removeLabel: string;
  onRemove(): void;
}

/** Looks selected, but is announced as a button because pressing it removes it. */
export function RemovableChip({ label, removeLabel, onRemove }: RemovableChipProps) {
  return (
    <Chip
      label={label}
      role="button"
      aria-label={removeLabel}
      aria-checked={undefined}
      trailingIcon={X}
      isSelected
      onPress={onRemove}
    />
  );
}
