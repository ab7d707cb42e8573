import { colors, spacing } from '@slatebook/design-tokens';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { resolveConfirmation, useOverlayStore } from '../../stores/overlay-store';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ModalFrame } from './ModalFrame';

const DIALOG_WIDTH = 380;

/** Shows the pending `requestConfirmation`. */
export function ConfirmationDialog() {
  const { t } = useTranslation();
  const confirmation = useOverlayStore((state) => state.confirmation);
  // Stored with its request, so that it never answers a later one.
  const [response, setResponse] = useState<{ request: unknown; answer: boolean }>();
  if (!confirmation) return null;
  const answer = response?.request === confirmation ? response.answer : null;
  const setAnswer = (value: boolean) => setResponse({ request: confirmation, answer: value });

  return (
    <ModalFrame
      label={confirmation.title}
      isVisible={answer === null}
      dialogWidth={DIALOG_WIDTH}
      onClose={() => setAnswer(false)}
      onHidden={() => resolveConfirmation(answer === true)}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <AppText role="heading" variant="heading">
          {confirmation.title}
        </AppText>
        <AppText color={colors.textSecondary}>{confirmation.message}</AppText>
        <View style={styles.buttons}>
          <Button
            label={confirmation.confirmLabel}
            variant={confirmation.isDestructive ? 'danger' : 'primary'}
            onPress={() => setAnswer(true)}
          />
          <Button
            label={confirmation.cancelLabel ?? t('common.actions.cancel')}
            variant="secondary"
            onPress={() => setAnswer(false)}
          />
        </View>
      </ScrollView>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  buttons: { gap: spacing.sm, marginTop: spacing.md },
});
