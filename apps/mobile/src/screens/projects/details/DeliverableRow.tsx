import type { Deliverable } from '@slatebook/contracts';
import { colors, sizes, spacing, tones } from '@slatebook/design-tokens';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import type { DeliverableChange } from '../../../api/deliverables-api';
import { ActionMenu, AppText, buildMoveActions, Icon, Touchable } from '../../../components';
import { usePlatformServices } from '../../../services/platform-services';
import { requestConfirmation } from '../../../stores/confirmation-store';
import { DeliverableInput } from './DeliverableInput';

export const DRAG_DELAY_MS = 350;

interface DeliverableRowProps {
  deliverable: Deliverable;
  index: number;
  itemCount: number;
  /** Resolves with whether the change was saved. */
  onChange(change: DeliverableChange): Promise<boolean>;
  onMove(toIndex: number): void;
}

export function DeliverableRow({
  deliverable: { id, text, done },
  index,
  itemCount,
  onChange,
  onMove,
}: DeliverableRowProps) {
  const { t } = useTranslation();
  const { haptics } = usePlatformServices();
  const startDrag = useReorderableDrag();
  const [draft, setDraft] = useState<string>();

  async function saveDraft(): Promise<void> {
    const newText = draft?.trim();
    setDraft(undefined);
    if (!newText || newText === text) return;
    if (!(await onChange({ kind: 'update', id, fields: { text: newText } }))) setDraft(newText);
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('projects.deliverables.removeTitle'),
      message: text,
      confirmLabel: t('common.actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await onChange({ kind: 'remove', id });
  }

  if (draft !== undefined)
    return (
      <DeliverableInput
        icon={Pencil}
        label={t('projects.deliverables.name')}
        autoFocus
        submitBehavior="submit"
        value={draft}
        onChangeText={setDraft}
        onSubmit={saveDraft}
      />
    );

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={done}
        requiresNetwork
        delayLongPress={DRAG_DELAY_MS}
        onPress={() => {
          haptics.trigger('selection');
          void onChange({ kind: 'update', id, fields: { done: !done } });
        }}
        onLongPress={() => {
          haptics.trigger('lift');
          startDrag();
        }}
        style={styles.checkbox}
      >
        <Icon
          icon={done ? CircleCheck : Circle}
          size={22}
          color={done ? tones.green.text : colors.controlOutline}
        />
        <AppText style={[styles.text, done && styles.doneText]}>{text}</AppText>
      </Touchable>
      <ActionMenu
        title={text}
        label={t('projects.deliverables.actions', { text })}
        variant="plain"
        actions={[
          { label: t('common.actions.rename'), icon: Pencil, onPress: () => setDraft(text) },
          ...buildMoveActions(index, itemCount, onMove),
          {
            label: t('common.actions.remove'),
            icon: Trash,
            isDestructive: true,
            onPress: confirmRemoval,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    backgroundColor: colors.surface,
  },
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.field,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  doneText: { color: colors.textCaption, textDecorationLine: 'line-through' },
});
