import type { MediaAsset } from '@slatebook/contracts';
import { colors, radii } from '@slatebook/design-tokens';
import Film from 'lucide-react-native/icons/film';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components';
import { VideoPoster } from './components/VideoPoster';

export const thumbnailStyle = {
  width: 60,
  aspectRatio: 1.4,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radii.tile,
} as const;

interface VideoThumbnailProps {
  asset: MediaAsset;
}

/** A decorative poster for a list row. The icon shows until the poster has loaded. */
export function VideoThumbnail({ asset }: VideoThumbnailProps) {
  return (
    <View aria-hidden style={styles.frame}>
      <Icon icon={Film} size={18} color={colors.textCaption} />
      <VideoPoster key={asset.id} asset={asset} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...thumbnailStyle, overflow: 'hidden', backgroundColor: colors.track },
});
