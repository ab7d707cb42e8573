import type { Project } from '@slatebook/contracts';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { NestedReorderableList } from 'react-native-reorderable-list';

import { getAfterId } from '../../../api/board-updates';
import { useAddDeliverables, useDeliverables } from '../../../api/deliverables-api';
import { cardStyle, Divider, IconTile, ListRow, Section } from '../../../components';
import { getStarterChecklist } from '../project-types';
import { DeliverableInput } from './DeliverableInput';
import { DeliverableRow, DRAG_DELAY_MS } from './DeliverableRow';

const MAX_DELIVERABLE_COUNT = 100;
/** The pan cancels the press, so it must activate just after the row's long press. */
const PAN_DELAY_MS = DRAG_DELAY_MS + 20;

interface DeliverablesProps {
  project: Project;
}

/** Needs a `ScrollViewContainer` above it. */
export function Deliverables({ project }: DeliverablesProps) {
  const { t } = useTranslation();
  const { deliverables, changeDeliverable } = useDeliverables(project.id);
  const addDeliverables = useAddDeliverables(project.id);
  const [newText, setNewText] = useState('');
  // Without the delay, the pan would take pull to refresh and the back swipe.
  const panGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(PAN_DELAY_MS), []);
  const itemCount = deliverables.length;
  const doneCount = deliverables.filter((item) => item.done).length;
  const starterTexts = getStarterChecklist(project.type);

  function moveDeliverable(fromIndex: number, toIndex: number): void {
    const id = deliverables[fromIndex]?.id;
    if (id)
      void changeDeliverable({ kind: 'move', id, afterId: getAfterId(deliverables, id, toIndex) });
  }

  /** Clears the field at once for the next item, and restores the text if saving fails. */
  function addTypedDeliverable(): void {
    const text = newText.trim();
    if (!text) return;
    setNewText('');
    addDeliverables
      .mutateAsync([text])
      .catch(() => setNewText((nextText) => `${text} ${nextText}`.trim()));
  }

  return (
    <Section
      title={t('projects.deliverables.title')}
      trailing={
        itemCount > 0 && t('projects.deliverables.progress', { done: doneCount, total: itemCount })
      }
    >
      <View style={[cardStyle, styles.card]}>
        <NestedReorderableList
          data={deliverables}
          keyExtractor={({ id }) => id}
          scrollEnabled={false}
          keyboardShouldPersistTaps="handled"
          initialNumToRender={MAX_DELIVERABLE_COUNT}
          panGesture={panGesture}
          onReorder={({ from, to }) => moveDeliverable(from, to)}
          renderItem={({ item, index }) => (
            <>
              <DeliverableRow
                deliverable={item}
                index={index}
                itemCount={itemCount}
                onChange={changeDeliverable}
                onMove={(toIndex) => moveDeliverable(index, toIndex)}
              />
              <Divider />
            </>
          )}
        />
        {itemCount === 0 && (
          <>
            <ListRow
              title={t('projects.deliverables.useStarter')}
              subtitle={starterTexts.join(' · ')}
              subtitleLineCount={3}
              leading={<IconTile icon={ListChecks} />}
              disabled={addDeliverables.isPending}
              requiresNetwork
              onPress={() => addDeliverables.mutate(starterTexts)}
            />
            <Divider />
          </>
        )}
        <DeliverableInput
          icon={Plus}
          label={t('projects.deliverables.add')}
          value={newText}
          isSaving={addDeliverables.isPending}
          submitBehavior={newText ? 'submit' : 'blurAndSubmit'}
          onChangeText={setNewText}
          onSubmit={addTypedDeliverable}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
});
