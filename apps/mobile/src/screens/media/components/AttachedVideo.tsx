import { spacing } from '@slatebook/design-tokens';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../../api/error-messages';
import { useMediaAsset } from '../../../api/media-api';
import { AppText, Button, Card, CardSkeleton, Notice } from '../../../components';
import { VideoPlayer } from '../VideoPlayer';

const MAX_PLAYER_WIDTH = 360;

interface AttachedVideoProps {
  assetId: string;
  label: string;
  isPicking: boolean;
  onReplace(): void;
  onRemove(): void;
}

export function AttachedVideo({
  assetId,
  label,
  isPicking,
  onReplace,
  onRemove,
}: AttachedVideoProps) {
  const { t } = useTranslation();
  const query = useMediaAsset(assetId);

  function renderPlayer() {
    if (query.data) return <VideoPlayer asset={query.data} label={label} />;
    if (query.isPaused) return <AppText variant="secondary">{t('media.player.offline')}</AppText>;
    if (!query.error) return <CardSkeleton />;
    const retryButton = (
      <Button
        label={t('common.actions.retry')}
        variant="secondary"
        size="small"
        onPress={() => query.refetch()}
      />
    );
    return <Notice tone="red" message={getErrorMessage(query.error)} action={retryButton} />;
  }

  return (
    <Card style={styles.card}>
      {renderPlayer()}
      <View style={styles.actions}>
        <Button
          label={t('media.upload.replace')}
          aria-label={`${label}: ${t('media.upload.replace')}`}
          icon={RefreshCw}
          variant="secondary"
          size="small"
          isLoading={isPicking}
          requiresNetwork
          onPress={onReplace}
        />
        <Button
          label={t('common.actions.remove')}
          aria-label={`${label}: ${t('common.actions.remove')}`}
          variant="plainDanger"
          size="small"
          onPress={onRemove}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { maxWidth: MAX_PLAYER_WIDTH, gap: spacing.md, padding: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
