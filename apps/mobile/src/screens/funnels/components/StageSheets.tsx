import type { FunnelBoardStage } from '@slatebook/contracts';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { hasCode } from '../../../api/api-error';
import { getErrorMessage } from '../../../api/error-messages';
import { useDeleteStage, useRenameStage } from '../../../api/funnels-api';
import {
  ActionSheet,
  buildMoveActions,
  Notice,
  OptionSheet,
  TextPromptSheet,
} from '../../../components';
import { useAccess } from '../../../hooks/useMembership';
import { useAppNavigation } from '../../../navigation/navigation-actions';
import { requestConfirmation } from '../../../stores/confirmation-store';
import { showErrorToast, showToast } from '../../../stores/toast-store';
import { MAX_NAME_LENGTH } from '../funnel-form';

export type StageSheetName = 'menu' | 'rename' | 'target';

interface StageSheetsProps {
  funnelId: string;
  stage: FunnelBoardStage;
  stages: FunnelBoardStage[];
  openSheet: StageSheetName | undefined;
  onChangeSheet(sheet: StageSheetName | undefined): void;
  onMove(fromIndex: number, toIndex: number): void;
}

/** The menu of one stage, and the sheets that its actions open. */
export function StageSheets({
  funnelId,
  stage: { id: stageId, name, count },
  stages,
  openSheet,
  onChangeSheet,
  onMove,
}: StageSheetsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canAddOpportunity = useAccess('contacts');
  const renameStage = useRenameStage(stageId);
  const deleteStage = useDeleteStage(stageId);
  const index = stages.findIndex(({ id }) => id === stageId);
  const otherStages = stages.filter(({ id }) => id !== stageId);
  const closeSheet = () => onChangeSheet(undefined);

  function removeStage(targetStageId?: string): void {
    deleteStage.mutate(targetStageId, {
      onSuccess: () => showToast({ message: t('funnels.stage.removed', { name }) }),
      // `count` omits opportunities with another status and those the member cannot see.
      onError: (error) =>
        hasCode(error, 'target_stage_required')
          ? onChangeSheet('target')
          : showErrorToast(getErrorMessage(error)),
    });
  }

  async function confirmRemoval(): Promise<void> {
    if (count > 0) return onChangeSheet('target');
    const isConfirmed = await requestConfirmation({
      title: t('funnels.stage.removeTitle', { name }),
      message: t('funnels.stage.removeMessage'),
      confirmLabel: t('common.actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) removeStage();
  }

  return (
    <>
      <ActionSheet
        title={name}
        isVisible={openSheet === 'menu'}
        onClose={closeSheet}
        actions={[
          canAddOpportunity && {
            label: t('funnels.opportunity.add'),
            icon: Plus,
            onPress: () => navigation.navigate('OpportunityEditor', { funnelId, stageId }),
          },
          {
            label: t('funnels.stage.rename'),
            icon: Pencil,
            onPress: () => onChangeSheet('rename'),
          },
          ...buildMoveActions(index, stages.length, (toIndex) => onMove(index, toIndex)),
          otherStages.length > 0 && {
            label: t('funnels.stage.remove'),
            icon: Trash2,
            isDestructive: true,
            onPress: confirmRemoval,
          },
        ]}
      />
      <TextPromptSheet
        title={t('funnels.stage.rename')}
        label={t('funnels.stage.name')}
        submitLabel={t('common.actions.save')}
        maxLength={MAX_NAME_LENGTH}
        initialValue={name}
        isVisible={openSheet === 'rename'}
        onSubmit={renameStage.mutateAsync}
        onClose={closeSheet}
      />
      <OptionSheet
        title={t('funnels.stage.targetTitle')}
        options={otherStages.map((other) => ({ value: other.id, label: other.name }))}
        value={undefined}
        footer={<Notice tone="amber" message={t('funnels.stage.targetMessage', { name })} />}
        isVisible={openSheet === 'target'}
        onSelect={removeStage}
        onClose={closeSheet}
      />
    </>
  );
}
