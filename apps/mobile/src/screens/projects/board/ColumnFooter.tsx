import type { BoardColumn } from '@slatebook/contracts';
import { colors, sizes, spacing } from '@slatebook/design-tokens';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText, Icon, Touchable } from '../../../components';
import { useAppNavigation } from '../../../navigation/navigation-actions';
import { useCanCreateProject } from '../useCanCreateProject';

export const COLUMN_FOOTER_HEIGHT = sizes.touchTarget + spacing.sm;

interface ColumnFooterProps {
  column: BoardColumn;
  isLoading: boolean;
  onLoadMore(): void;
}

export function ColumnFooter({
  column: { status, nextCursor },
  isLoading,
  onLoadMore,
}: ColumnFooterProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canCreateProject = useCanCreateProject();
  if (isLoading)
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.textCaption}
        style={styles.footer}
      />
    );
  if (nextCursor)
    return (
      <Touchable requiresNetwork onPress={onLoadMore} style={styles.footer}>
        <Icon icon={RotateCw} size={16} color={colors.textSecondary} />
        <AppText variant="secondary">{t('projects.showMore')}</AppText>
      </Touchable>
    );
  if (!canCreateProject) return null;
  return (
    <Touchable
      aria-label={t('projects.board.addTo', { status: t(`projects.status.${status}`) })}
      requiresNetwork
      onPress={() => navigation.navigate('ProjectEditor', { status })}
      style={styles.footer}
    >
      <Icon icon={Plus} size={16} color={colors.textSecondary} />
      <AppText variant="secondary">{t('projects.add')}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    height: sizes.touchTarget,
  },
});
