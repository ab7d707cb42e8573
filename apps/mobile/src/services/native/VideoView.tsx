import { colors } from '@slatebook/design-tokens';
import { useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';

import type { VideoViewProps } from '../views';

export function VideoView({ url, startSeconds, onProgress, onError }: VideoViewProps) {
  const videoRef = useRef<VideoRef>(null);
  const source = useMemo(() => ({ uri: url }), [url]);
  return (
    <Video
      ref={videoRef}
      source={source}
      controls
      ignoreSilentSwitch="ignore"
      resizeMode="contain"
      style={styles.video}
      onLoad={() => startSeconds > 0 && videoRef.current?.seek(startSeconds)}
      onProgress={({ currentTime }) => onProgress(currentTime)}
      onError={onError}
    />
  );
}

const styles = StyleSheet.create({
  video: { ...StyleSheet.absoluteFill, backgroundColor: colors.text },
});
