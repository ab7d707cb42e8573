import type { MediaAsset } from '@slatebook/contracts';
import { colors, radii, shadows, spacing } from '@slatebook/design-tokens';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText, Button, Icon, Touchable } from '../../components';
import { usePlatformServices } from '../../services/platform-services';
import { useIsOnline } from '../../stores/connection-store';
import { VideoPoster } from './components/VideoPoster';
import { formatDuration } from './media-format';
import { usePlayback } from './usePlayback';

const PLAY_BUTTON_SIZE = 44;

interface VideoPlayerProps {
  asset: MediaAsset;
  /** Names the video for a screen reader: "Play <label>". */
  label: string;
}

function AssetPlayer({ asset, label }: VideoPlayerProps) {
  const { t } = useTranslation();
  const { VideoView } = usePlatformServices().views;
  const isOnline = useIsOnline();
  const { state, startPlayback, resumeWithNewUrl, recordPosition } = usePlayback(asset);

  return (
    <View style={styles.frame}>
      <VideoPoster asset={asset} />
      {state.status === 'idle' && (
        <Touchable
          aria-label={t('media.player.play', { label })}
          onPress={startPlayback}
          style={styles.layer}
        >
          <View style={styles.playButton}>
            <Icon icon={Play} />
          </View>
          {asset.durationSec !== null && (
            <View style={styles.duration}>
              <AppText variant="captionStrong" color={colors.onPrimary}>
                {formatDuration(asset.durationSec)}
              </AppText>
            </View>
          )}
        </Touchable>
      )}
      {state.status === 'playing' && (
        <VideoView
          url={state.url}
          startSeconds={state.startSeconds}
          onProgress={recordPosition}
          onError={() => void resumeWithNewUrl(state.url)}
        />
      )}
      {state.status === 'refreshing' && (
        <View style={[styles.layer, styles.dimmed]}>
          <ActivityIndicator aria-label={t('common.loading')} color={colors.onPrimary} />
        </View>
      )}
      {state.status === 'failed' && (
        <View style={[styles.layer, styles.dimmed]}>
          <AppText role="alert" variant="secondaryStrong" color={colors.onPrimary} isCentered>
            {t(isOnline ? 'media.player.failed' : 'media.player.offline')}
          </AppText>
          <Button
            label={t('common.actions.retry')}
            variant="secondary"
            size="small"
            requiresNetwork
            onPress={() => void resumeWithNewUrl()}
          />
        </View>
      )}
    </View>
  );
}

/** A 16:9 poster, as wide as its parent, that plays inline when pressed. */
export function VideoPlayer(props: VideoPlayerProps) {
  // The key resets playback when a recycled list row receives another asset.
  return <AssetPlayer key={props.asset.id} {...props} />;
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.track,
  },
  layer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  dimmed: { backgroundColor: colors.mediaOverlay },
  playButton: {
    width: PLAY_BUTTON_SIZE,
    height: PLAY_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.control,
  },
  duration: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: spacing.sm,
    backgroundColor: colors.mediaOverlay,
  },
});
