import { spacing, tones } from '@slatebook/design-tokens';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Button } from '../../../components';

interface MessageFailureProps {
  reason: string;
  isRetrying?: boolean;
  onRetry(): void;
  /** Small buttons before Retry. */
  children?: ReactNode;
}

export function MessageFailure({ reason, isRetrying, onRetry, children }: MessageFailureProps) {
  const { t } = useTranslation();
  return (
    <>
      <AppText role="alert" variant="secondary" color={tones.red.text} style={styles.reason}>
        {reason}
      </AppText>
      <View style={styles.actions}>
        {children}
        <Button
          label={t('common.actions.retry')}
          icon={RotateCw}
          variant="secondary"
          size="small"
          isLoading={isRetrying}
          requiresNetwork
          onPress={onRetry}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  reason: { maxWidth: '90%', paddingHorizontal: spacing.xs, textAlign: 'right' },
  actions: { flexDirection: 'row', gap: spacing.sm, marginVertical: spacing.xs },
});
