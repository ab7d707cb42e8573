import type { MediaAsset } from '@slatebook/contracts';
import { useCallback, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import { useMediaAsset } from '../../../api/media-api';

interface VideoPosterProps {
  asset: MediaAsset;
}

/**
 * Fills its parent. It keeps a URL until that URL fails to load, so that a refetch that only signs
 * the URL again does not reload the image. Key it by `asset.id`.
 */
export function VideoPoster({ asset }: VideoPosterProps) {
  const [pinnedUrl, setPinnedUrl] = useState(asset.posterUrl);
  const { data: refetchedAsset } = useMediaAsset(pinnedUrl ? null : asset.id);
  const url = pinnedUrl ?? (refetchedAsset ?? asset).posterUrl;
  const pinUrl = useCallback(() => setPinnedUrl(url), [url]);
  const unpinUrl = useCallback(() => setPinnedUrl(null), []);
  if (!url) return null;
  return (
    <Image
      aria-hidden
      testID="video-poster"
      source={{ uri: url }}
      onLoad={pinUrl}
      onError={unpinUrl}
      style={StyleSheet.absoluteFill}
    />
  );
}
