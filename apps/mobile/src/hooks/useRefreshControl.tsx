import { colors } from '@slatebook/design-tokens';
import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useIsOnline } from '../stores/connection-store';

/** The spinner shows for a pull only, never for a background refetch. */
export function useRefreshControl(
  refresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();
  if (!refresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      tintColor={colors.textCaption}
      colors={[colors.primary]}
      onRefresh={() => {
        setIsRefreshing(true);
        void refresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
