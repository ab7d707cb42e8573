import type { ContactImport } from '@slatebook/contracts';
import { radii, spacing, tones, type Tone } from '@slatebook/design-tokens';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getMessageForCode } from '../../../api/error-messages';
import {
  AppText,
  Button,
  Card,
  EditorScreen,
  IconTile,
  Notice,
  ProgressBar,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAppNavigation } from '../../../navigation/navigation-actions';
import { RefusedRows } from './RefusedRows';

const STATUS_TILES = {
  running: { icon: FileSpreadsheet, tone: 'blue' },
  completed: { icon: CircleCheck, tone: 'green' },
  failed: { icon: TriangleAlert, tone: 'red' },
} as const;

interface CountTileProps {
  label: string;
  count: number;
  tone: Tone;
}

function CountTile({ label, count, tone }: CountTileProps) {
  const { locale } = useFormatters().moneyFormat;
  const { text, tint } = tones[count > 0 ? tone : 'slate'];
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${count}`}
      style={[styles.tile, { backgroundColor: tint }]}
    >
      <AppText variant="heading" color={text}>
        {count.toLocaleString(locale)}
      </AppText>
      <AppText variant="caption" color={text}>
        {label}
      </AppText>
    </View>
  );
}

interface ImportResultStepProps {
  contactImport: ContactImport;
  onRestart(): void;
}

/** The progress of a started import, then its result. */
export function ImportResultStep({ contactImport, onRestart }: ImportResultStepProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { rowCount, processedCount, createdCount, matchedCount, refusedCount, errorCode } =
    contactImport;
  const status = contactImport.status === 'preview' ? 'running' : contactImport.status;
  const isRunning = status === 'running';

  return (
    <EditorScreen
      title={t('contactFiles.title')}
      subtitle={contactImport.fileName}
      submit={{
        label: t(isRunning ? 'contactFiles.result.continueInBackground' : 'common.actions.done'),
        variant: isRunning ? 'secondary' : 'primary',
        requiresNetwork: false,
        onPress: () => navigation.goBack(),
      }}
    >
      <Card style={styles.card}>
        <View style={styles.header}>
          <IconTile size={44} {...STATUS_TILES[status]} />
          <View style={styles.titles}>
            <AppText role="heading" aria-live="polite" variant="heading">
              {t(`contactFiles.result.${status}`)}
            </AppText>
            <AppText variant="secondary">
              {t('contactFiles.result.processed', { processed: processedCount, total: rowCount })}
            </AppText>
          </View>
        </View>
        {isRunning && (
          <ProgressBar
            fraction={processedCount / rowCount}
            label={t('contactFiles.result.progress')}
          />
        )}
        <View style={styles.tiles}>
          <CountTile label={t('contactFiles.result.created')} count={createdCount} tone="green" />
          <CountTile label={t('contactFiles.result.matched')} count={matchedCount} tone="blue" />
          <CountTile label={t('contactFiles.result.refused')} count={refusedCount} tone="red" />
        </View>
        {(isRunning || matchedCount > 0) && (
          <AppText variant="secondary">
            {t(isRunning ? 'contactFiles.result.background' : 'contactFiles.result.matchedHint')}
          </AppText>
        )}
      </Card>
      {errorCode !== '' && <Notice tone="red" message={getMessageForCode(errorCode, 'unknown')} />}
      {!isRunning && refusedCount > 0 && <RefusedRows importId={contactImport.id} />}
      {!isRunning && (
        <Button
          label={t(
            status === 'failed'
              ? 'contactFiles.result.importAgain'
              : 'contactFiles.result.importAnother',
          )}
          variant="plain"
          onPress={onRestart}
        />
      )}
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1, alignItems: 'center', paddingVertical: spacing.md, borderRadius: radii.control },
});
