import { spacing } from '@slatebook/design-tokens';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWide } from '../../hooks/useLayout';
import { useBottomInset, usePane } from '../../hooks/usePane';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useIsOnline } from '../../stores/connection-store';
import { OfflineBanner } from './OfflineBanner';
import { PageBackground } from './PageBackground';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

const MAX_CONTENT_WIDTH = 720;

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
}

/** The frame of a section or detail screen: background, header and offline banner. */
export function Screen({ children, ...headerProps }: ScreenProps) {
  const { top } = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const { isBesideList } = usePane();
  const topSpacing = useIsWide() ? spacing.xl : spacing.md;
  return (
    <View style={[styles.screen, { paddingTop: top + topSpacing }]}>
      <PageBackground />
      <ScreenHeader {...headerProps} />
      {!isOnline && !isBesideList && <OfflineBanner />}
      {children}
    </View>
  );
}

interface ScreenScrollViewProps extends ScrollViewProps {
  onRefresh?(): Promise<unknown>;
  /** Lets a grid use the whole pane instead of a centred column. */
  isFullWidth?: boolean;
}

/** Stacks cards with the standard gutter and gap, clear of the tab bar. */
export function ScreenScrollView({
  onRefresh,
  isFullWidth,
  contentContainerStyle,
  ...props
}: ScreenScrollViewProps) {
  const paddingBottom = useBottomInset() + spacing.gutter;
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[
        styles.content,
        !isFullWidth && styles.column,
        { paddingBottom },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
