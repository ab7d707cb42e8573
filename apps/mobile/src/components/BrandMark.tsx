import { colors } from '@slatebook/design-tokens';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';

interface BrandMarkProps {
  size: number;
}

export function BrandMark({ size }: BrandMarkProps) {
  return (
    <View style={[styles.mark, { width: size, height: size, borderRadius: size * 0.29 }]}>
      <Icon icon={Clapperboard} size={size * 0.55} color={colors.onPrimary} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.primary },
});
