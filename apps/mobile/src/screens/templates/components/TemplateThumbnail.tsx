import type { Template } from '@slatebook/contracts';
import { radii, tones } from '@slatebook/design-tokens';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components';
import { CHANNEL_ICONS } from '../../conversations/channels';
import { THUMBNAIL_ASPECT_RATIO, VideoThumbnail } from '../../media/VideoThumbnail';

const THUMBNAIL_WIDTH = 60;
const CHANNEL_TONES = { chat: tones.blue, sms: tones.teal, email: tones.violet };

interface TemplateThumbnailProps {
  template: Pick<Template, 'channel' | 'media'>;
}

/** The poster of the template's video, or its channel's icon at the same size. */
export function TemplateThumbnail({ template: { channel, media } }: TemplateThumbnailProps) {
  if (media) return <VideoThumbnail asset={media} width={THUMBNAIL_WIDTH} />;
  const tone = CHANNEL_TONES[channel];
  return (
    <View style={[styles.tile, { backgroundColor: tone.tint }]}>
      <Icon icon={CHANNEL_ICONS[channel]} color={tone.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: THUMBNAIL_WIDTH,
    aspectRatio: THUMBNAIL_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
});
