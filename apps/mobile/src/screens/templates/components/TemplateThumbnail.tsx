import type { Template } from '@slatebook/contracts';
import { radii, tones } from '@slatebook/design-tokens';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components';
import { THUMBNAIL_ASPECT_RATIO, VideoThumbnail } from '../../media/VideoThumbnail';

const THUMBNAIL_WIDTH = 60;
const CHANNEL_APPEARANCES = {
  chat: { icon: MessageCircle, tone: tones.blue },
  sms: { icon: Smartphone, tone: tones.teal },
  email: { icon: Mail, tone: tones.violet },
};

interface TemplateThumbnailProps {
  template: Pick<Template, 'channel' | 'media'>;
}

/** The poster of the template's video, or its channel's icon at the same size. */
export function TemplateThumbnail({ template: { channel, media } }: TemplateThumbnailProps) {
  if (media) return <VideoThumbnail asset={media} width={THUMBNAIL_WIDTH} />;
  const { icon, tone } = CHANNEL_APPEARANCES[channel];
  return (
    <View style={[styles.tile, { backgroundColor: tone.tint }]}>
      <Icon icon={icon} color={tone.text} />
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
