import type { FunnelBoardStage } from '@slatebook/contracts';
import { sizes, spacing } from '@slatebook/design-tokens';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { useCreateStage } from '../../../api/funnels-api';
import { Button, TextPromptSheet } from '../../../components';
import { useBottomInset } from '../../../hooks/usePane';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { MAX_NAME_LENGTH } from '../funnel-form';
import type { OpportunityStatus } from '../opportunity-text';
import { useStageOrder } from '../useStageOrder';
import { StageCard } from './StageCard';
import { StageSheets, type StageSheetName } from './StageSheets';

const MAX_STAGE_COUNT = 20;
const DRAG_THRESHOLD = 2;

/** Covers only the column of drag handles, so pull to refresh and swipe back keep working. */
function createDragGesture() {
  return Gesture.Pan()
    .hitSlop({ left: 0, width: spacing.gutter + sizes.touchTarget })
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD]);
}

interface StageListProps {
  funnelId: string;
  stages: FunnelBoardStage[];
  status: OpportunityStatus;
  header: ReactElement;
  onRefresh(): Promise<unknown>;
}

export function StageList({
  funnelId,
  stages: serverStages,
  status,
  header,
  onRefresh,
}: StageListProps) {
  const { t } = useTranslation();
  const { stages, moveStage } = useStageOrder(funnelId, serverStages, onRefresh);
  const createStage = useCreateStage(funnelId);
  const dragGesture = useMemo(() => createDragGesture(), []);
  // The sheets are outside the cells, because the list remounts a cell that moves.
  const [selectedStage, setSelectedStage] = useState<FunnelBoardStage>();
  const [openSheet, setOpenSheet] = useState<StageSheetName>();
  const [isAdding, setIsAdding] = useState(false);
  const paddingBottom = useBottomInset() + spacing.gutter;
  const maxTotalMinor = Math.max(1, ...stages.map((stage) => stage.totalMinor));

  return (
    <>
      <ReorderableList
        data={stages}
        keyExtractor={(stage) => stage.id}
        panGesture={dragGesture}
        shouldUpdateActiveItem
        refreshControl={useRefreshControl(onRefresh)}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        onReorder={({ from, to }) => moveStage(from, to)}
        renderItem={({ item: stage }) => (
          <StageCard
            funnelId={funnelId}
            stage={stage}
            status={status}
            valueFraction={stage.totalMinor / maxTotalMinor}
            onOpenMenu={() => {
              setSelectedStage(stage);
              setOpenSheet('menu');
            }}
          />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={
          stages.length < MAX_STAGE_COUNT ? (
            <Button
              label={t('funnels.stage.add')}
              icon={Plus}
              variant="secondary"
              requiresNetwork
              onPress={() => setIsAdding(true)}
            />
          ) : undefined
        }
      />
      <TextPromptSheet
        title={t('funnels.stage.add')}
        label={t('funnels.stage.name')}
        submitLabel={t('common.actions.add')}
        maxLength={MAX_NAME_LENGTH}
        isVisible={isAdding}
        onSubmit={createStage.mutateAsync}
        onClose={() => setIsAdding(false)}
      />
      {selectedStage && (
        <StageSheets
          funnelId={funnelId}
          stage={selectedStage}
          stages={stages}
          openSheet={openSheet}
          onChangeSheet={setOpenSheet}
          onMove={moveStage}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
