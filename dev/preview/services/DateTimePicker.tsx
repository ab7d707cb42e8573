import { colors, fonts, radii } from '@slatebook/design-tokens';
import { useRef } from 'react';

import { Button, Sheet } from '../../../apps/mobile/src/components';
import type { DateTimePickerProps } from '../../../apps/mobile/src/services/views';

const INPUT_STYLE = {
  padding: 14,
  border: `1px solid ${colors.fieldBorder}`,
  borderRadius: radii.control,
  font: `17px ${fonts.regular}`,
};

export function DateTimePicker({
  mode,
  title,
  value,
  isVisible,
  onConfirm,
  onDismiss,
}: DateTimePickerProps) {
  const inputRef = useRef<HTMLInputElement>(null);
  return (
    <Sheet
      title={title}
      isVisible={isVisible}
      onClose={onDismiss}
      footer={<Button label="Done" onPress={() => onConfirm(inputRef.current?.value || value)} />}
    >
      <input
        ref={inputRef}
        aria-label={title}
        data-testid="date-time-picker"
        type={mode}
        defaultValue={value}
        style={INPUT_STYLE}
      />
    </Sheet>
  );
}
