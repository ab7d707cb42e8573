import type { MediaAsset } from '@slatebook/contracts';
import { colors, radii } from '@slatebook/design-tokens';
import Film from 'lucide-react-native/icons/film';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components';
import { VideoPoster } from './components/VideoPoster';

export const THUMBNAIL_ASPECT_RATIO = 1.4;

interface VideoThumbnailProps {
  asset: MediaAsset;
  width: number;
}

/** A decorative poster for a list row. The icon shows until the poster has loaded. */
export function VideoThumbnail({ asset, width }: VideoThumbnailProps) {
  return (
    <View aria-hidden style={[styles.frame, { width }]}>
      <Icon icon={Film} size={18} color={colors.textCaption} />
      <VideoPoster key={asset.id} asset={asset} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: THUMBNAIL_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.track,
  },
});
