import { spacing } from '@slatebook/design-tokens';
import Film from 'lucide-react-native/icons/film';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMediaAsset } from '../../../api/media-api';
import { IconButton, IconTile, ListRow, RowGroup } from '../../../components';
import { joinDetails } from '../../../utils/text';
import { formatDuration } from '../media-format';
import { useFormatMegabytes } from '../useFormatMegabytes';
import { VideoThumbnail } from '../VideoThumbnail';

interface AttachedVideoProps {
  assetId: string;
  label: string;
  isPicking: boolean;
  onReplace(): void;
  onRemove(): void;
}

/** The thumbnail and figures are optional: the controls work without the asset's response. */
export function AttachedVideo({
  assetId,
  label,
  isPicking,
  onReplace,
  onRemove,
}: AttachedVideoProps) {
  const { t } = useTranslation();
  const formatMegabytes = useFormatMegabytes();
  const { data: asset } = useMediaAsset(assetId);
  const details =
    asset &&
    joinDetails(
      asset.durationSec !== null && formatDuration(asset.durationSec),
      t('media.upload.size', { size: formatMegabytes(asset.sizeBytes) }),
    );

  return (
    <RowGroup>
      <ListRow
        title={t('media.upload.attached')}
        subtitle={details}
        subtitleLineCount={2}
        leading={asset ? <VideoThumbnail asset={asset} /> : <IconTile icon={Film} />}
        actions={
          <View style={styles.actions}>
            <IconButton
              icon={RefreshCw}
              label={`${label}: ${t('media.upload.replace')}`}
              variant="plain"
              disabled={isPicking}
              requiresNetwork
              onPress={onReplace}
            />
            <IconButton
              icon={Trash}
              label={`${label}: ${t('common.actions.remove')}`}
              variant="plain"
              onPress={onRemove}
            />
          </View>
        }
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginHorizontal: -spacing.md },
});
