import { View, type ViewProps } from 'react-native';

import { Touchable } from '../../../components';

interface EntryFrameProps extends Pick<ViewProps, 'style' | 'children' | 'hitSlop' | 'testID'> {
  label: string;
  onPress: (() => void) | undefined;
}

/** A button for an appointment, and a static view for a busy entry. */
export function EntryFrame({ label, onPress, ...props }: EntryFrameProps) {
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} {...props} />
  ) : (
    <View accessible role="group" aria-label={label} {...props} />
  );
}
