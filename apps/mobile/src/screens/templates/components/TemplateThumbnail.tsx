import type { Template } from '@slatebook/contracts';
import { tones } from '@slatebook/design-tokens';
import { View } from 'react-native';

import { Icon } from '../../../components';
import { CHANNEL_ICONS } from '../../conversations/channels';
import { thumbnailStyle, VideoThumbnail } from '../../media/VideoThumbnail';

const CHANNEL_TONES = { chat: tones.blue, sms: tones.teal, email: tones.violet };

interface TemplateThumbnailProps {
  template: Pick<Template, 'channel' | 'media'>;
}

/** The poster of the template's video, or its channel's icon at the same size. */
export function TemplateThumbnail({ template: { channel, media } }: TemplateThumbnailProps) {
  if (media) return <VideoThumbnail asset={media} />;
  const tone = CHANNEL_TONES[channel];
  return (
    <View style={[thumbnailStyle, { backgroundColor: tone.tint }]}>
      <Icon icon={CHANNEL_ICONS[channel]} color={tone.text} />
    </View>
  );
}
