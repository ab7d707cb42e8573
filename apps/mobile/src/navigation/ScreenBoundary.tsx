import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen, ScreenScrollView } from '../components';

function CrashedScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('common.appName')}>
      <ScreenScrollView>
        <EmptyState
          icon={TriangleAlert}
          tone="red"
          title={t('common.crashed.title')}
          message={t('common.crashed.message')}
        >
          <Button label={t('common.actions.retry')} onPress={() => resetErrorBoundary()} />
          {navigation.canGoBack() && (
            <Button
              label={t('common.actions.goBack')}
              variant="secondary"
              onPress={navigation.goBack}
            />
          )}
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}

/** A navigator's `screenLayout`. Without it, a render error in one screen closes a release build. */
export function renderScreenBoundary({ children }: { children: ReactElement }): ReactElement {
  return <ErrorBoundary FallbackComponent={CrashedScreen}>{children}</ErrorBoundary>;
}
