import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useIsOnline } from '../stores/connection-store';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Disables the control while the app is offline. Set it on everything that writes. */
  requiresNetwork?: boolean;
}

/** The base of every control: a role, a disabled state and pressed feedback. */
export function Touchable({ style, disabled, requiresNetwork, ...props }: TouchableProps) {
  const isOnline = useIsOnline();
  const isDisabled = Boolean(disabled || (requiresNetwork && !isOnline));
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      style={({ pressed }) => [isDisabled && styles.disabled, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
