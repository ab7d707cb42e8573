import { spacing, type Tone } from '@slatebook/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconTile } from '../Icon';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps) {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} size={68} />
      <AppText role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText variant="secondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Card>
  );
}

export function NoResultsState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      tone="slate"
      title={t('common.noResults.title')}
      message={t('common.noResults.message')}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xxl,
  },
  title: { marginTop: spacing.sm },
  message: { maxWidth: 300 },
  actions: { maxWidth: '100%', gap: spacing.sm, marginTop: spacing.sm },
});
