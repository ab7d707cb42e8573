import { colors, spacing } from '@slatebook/design-tokens';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  answerConfirmation,
  resolveConfirmation,
  useConfirmationStore,
} from '../../stores/confirmation-store';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ModalFrame } from './ModalFrame';

const DIALOG_WIDTH = 380;

/** Shows the pending `requestConfirmation`. */
export function ConfirmationDialog() {
  const { t } = useTranslation();
  const confirmation = useConfirmationStore((state) => state.confirmation);

  // If its host changes during the exit animation, this dialog remounts and `onHidden` never runs.
  useEffect(() => {
    const answer = useConfirmationStore.getState().confirmation?.answer;
    if (answer !== undefined) resolveConfirmation(answer);
  }, []);

  if (!confirmation) return null;
  const { answer } = confirmation;
  return (
    <ModalFrame
      label={confirmation.title}
      isVisible={answer === undefined}
      dialogWidth={DIALOG_WIDTH}
      onClose={() => answerConfirmation(false)}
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
            onPress={() => answerConfirmation(true)}
          />
          <Button
            label={confirmation.cancelLabel ?? t('common.actions.cancel')}
            variant="secondary"
            onPress={() => answerConfirmation(false)}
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
