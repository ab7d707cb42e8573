import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../components/AppText';

/** The factor by which text is larger than its design size, from 1 to `MAX_FONT_SCALE`. */
export function useFontScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
}
