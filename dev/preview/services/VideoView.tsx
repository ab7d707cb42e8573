import type { VideoViewProps } from '../../../apps/mobile/src/services/views';

export function VideoView({ url, startSeconds, onProgress, onError }: VideoViewProps) {
  return (
    <video
      src={url}
      autoPlay
      controls
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%', background: 'black' }}
      onLoadedMetadata={(event) => (event.currentTarget.currentTime = startSeconds)}
      onTimeUpdate={(event) => onProgress(event.currentTarget.currentTime)}
      onError={onError}
    />
  );
}
