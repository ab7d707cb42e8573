import { spacing } from '@slatebook/design-tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, IconTile, PageBackground } from '../components';
import type { AppSection } from './sections';

interface NothingSelectedProps {
  section: AppSection;
}

export function NothingSelected({ section }: NothingSelectedProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.pane}>
      <PageBackground />
      <IconTile icon={section.icon} tone="slate" size={68} />
      <AppText variant="heading" style={styles.title}>
        {t('common.nothingSelected.title')}
      </AppText>
      <AppText variant="secondary" isCentered>
        {t(`common.nothingSelected.${section.name}`, { defaultValue: '' })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 6, padding: spacing.xl },
  title: { marginTop: spacing.sm },
});
