import { colors, radii, tones } from '@slatebook/design-tokens';
import Film from 'lucide-react-native/icons/film';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Field, Icon, IconTile, ListRow } from '../../components';
import { AttachedVideo } from './components/AttachedVideo';
import { UploadStatus } from './components/UploadStatus';
import { useVideoUpload } from './useVideoUpload';

interface VideoUploadFieldProps {
  label: string;
  assetId: string | null;
  /** Receives an asset only once it is ready, so a failed upload leaves the value unchanged. */
  onChange(assetId: string | null): void;
  /** `isBusy` is true while a video uploads or is processed. */
  onBusyChange?(isBusy: boolean): void;
  hint?: string;
  error?: string;
}

/** Unmounting the field cancels its upload. */
export function VideoUploadField({
  assetId,
  onChange,
  onBusyChange,
  ...fieldProps
}: VideoUploadFieldProps) {
  const { t } = useTranslation();
  const { label, error } = fieldProps;
  const upload = useVideoUpload(onChange);
  const { status } = upload.state;
  const isPicking = status === 'picking';
  const isBusy = status === 'uploading' || status === 'processing';

  useEffect(() => {
    onBusyChange?.(isBusy);
  }, [isBusy, onBusyChange]);

  return (
    <Field {...fieldProps}>
      <UploadStatus upload={upload} />
      {assetId !== null && !isBusy && (
        <AttachedVideo
          assetId={assetId}
          label={label}
          isPicking={isPicking}
          onReplace={upload.pickVideo}
          onRemove={() => onChange(null)}
        />
      )}
      {assetId === null && (status === 'idle' || isPicking) && (
        <View style={[styles.picker, Boolean(error) && styles.invalid]}>
          <ListRow
            aria-label={`${label}: ${t('media.upload.add')}`}
            title={t('media.upload.add')}
            subtitle={t('media.upload.limits')}
            subtitleLineCount={2}
            leading={<IconTile icon={Film} />}
            trailing={
              isPicking ? (
                <ActivityIndicator aria-hidden color={colors.primary} />
              ) : (
                <Icon icon={Plus} color={colors.primary} />
              )
            }
            disabled={isPicking}
            requiresNetwork
            onPress={upload.pickVideo}
          />
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  picker: {
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: tones.red.text },
});
