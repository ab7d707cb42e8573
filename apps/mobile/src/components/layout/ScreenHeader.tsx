import { sizes, spacing } from '@slatebook/design-tokens';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePane } from '../../hooks/usePane';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Shown before the title, such as an avatar. */
  leading?: ReactNode;
  /** `IconButton`s, or a `Button` with `size="header"`. */
  actions?: ReactNode;
  /** By default the title is large unless there is a back control. */
  isTitleCompact?: boolean;
}

export function ScreenHeader({
  title,
  subtitle,
  leading,
  actions,
  isTitleCompact,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const { backControl, goBack } = usePane();
  const isCompact = isTitleCompact ?? backControl !== 'none';
  return (
    <View style={styles.header}>
      {backControl !== 'none' && (
        <IconButton
          icon={backControl === 'back' ? ChevronLeft : X}
          label={t(`common.actions.${backControl}`)}
          onPress={goBack}
        />
      )}
      {leading}
      <View style={styles.titles}>
        {title ? (
          <AppText
            role="heading"
            variant={isCompact ? 'heading' : 'title'}
            numberOfLines={isCompact ? 1 : 2}
          >
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText variant="secondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.sm,
  },
  titles: { flex: 1 },
});
