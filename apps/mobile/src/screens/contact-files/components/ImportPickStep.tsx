import { spacing } from '@slatebook/design-tokens';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Button,
  cardStyle,
  EditorScreen,
  EmptyState,
  IconTile,
  ListRow,
  ProgressBar,
  type ButtonProps,
} from '../../../components';
import { usePlatformServices } from '../../../services/platform-services';
import { showErrorToast, showToast } from '../../../stores/toast-store';
import { useImportUpload } from '../useImportUpload';
import { RecentImports } from './RecentImports';

interface ImportFileCardProps {
  fileName: string;
  sentFraction: number;
  hasFailed: boolean;
  action?: Pick<ButtonProps, 'label' | 'requiresNetwork' | 'onPress'>;
}

function ImportFileCard({ fileName, sentFraction, hasFailed, action }: ImportFileCardProps) {
  const { t } = useTranslation();
  const progressText =
    sentFraction < 1
      ? t('contactFiles.pick.uploading', { percent: Math.floor(sentFraction * 100) })
      : t('contactFiles.pick.reading');
  return (
    <View style={cardStyle}>
      <ListRow
        title={fileName}
        subtitle={hasFailed ? t('contactFiles.pick.notImported') : progressText}
        leading={<IconTile icon={FileSpreadsheet} tone={hasFailed ? 'red' : 'blue'} />}
        actions={action && <Button variant="secondary" size="small" {...action} />}
      />
      {!hasFailed && (
        <View style={styles.progress}>
          <ProgressBar fraction={sentFraction} label={t('contactFiles.pick.progress')} />
        </View>
      )}
    </View>
  );
}

interface ImportPickStepProps {
  onOpenImport(importId: string): void;
}

export function ImportPickStep({ onOpenImport }: ImportPickStepProps) {
  const { t } = useTranslation();
  const { files, links } = usePlatformServices();
  const { file, isUploading, sentFraction, errorMessage, canRetry, uploadFile, cancelUpload } =
    useImportUpload(onOpenImport);

  async function pickFile(): Promise<void> {
    const result = await files.pickDocument();
    if (result.status === 'picked') uploadFile(result.file);
    if (result.status === 'denied') {
      showToast({
        message: t('contactFiles.pick.denied'),
        isError: true,
        action: { label: t('contactFiles.pick.openSettings'), onPress: links.openAppSettings },
      });
    }
  }

  function getSubmitLabel(): string {
    if (isUploading) return t('contactFiles.pick.uploadInProgress');
    return t(errorMessage ? 'contactFiles.pick.chooseAnother' : 'contactFiles.pick.choose');
  }

  function getUploadAction(): ImportFileCardProps['action'] {
    if (isUploading) return { label: t('common.actions.cancel'), onPress: cancelUpload };
    if (!file || !canRetry) return undefined;
    return {
      label: t('common.actions.retry'),
      requiresNetwork: true,
      onPress: () => uploadFile(file),
    };
  }

  return (
    <EditorScreen
      title={t('contactFiles.title')}
      errorMessage={errorMessage}
      submit={{
        label: getSubmitLabel(),
        icon: FileUp,
        isLoading: isUploading,
        onPress: () => pickFile().catch(() => showErrorToast(t('contactFiles.pick.failed'))),
      }}
    >
      {file && (
        <ImportFileCard
          fileName={file.name}
          sentFraction={sentFraction}
          hasFailed={errorMessage !== undefined}
          action={getUploadAction()}
        />
      )}
      {!isUploading && (
        <>
          <EmptyState
            icon={FileUp}
            title={t('contactFiles.pick.title')}
            message={t('contactFiles.pick.message')}
          >
            <AppText variant="caption" isCentered>
              {t('contactFiles.pick.limits')}
            </AppText>
          </EmptyState>
          <RecentImports onOpenImport={onOpenImport} />
        </>
      )}
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
