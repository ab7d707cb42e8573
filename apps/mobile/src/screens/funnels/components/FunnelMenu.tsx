import type { Funnel } from '@slatebook/contracts';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { useDeleteFunnel } from '../../../api/funnels-api';
import { ActionMenu } from '../../../components';
import { usePane } from '../../../hooks/usePane';
import { useAppNavigation } from '../../../navigation/navigation-actions';
import { requestConfirmation } from '../../../stores/confirmation-store';
import { showToast } from '../../../stores/toast-store';
import { useLeadFormActions } from '../useLeadFormActions';

interface FunnelMenuProps {
  funnel: Funnel;
}

export function FunnelMenu({ funnel: { id, name, formUrl } }: FunnelMenuProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { goBack } = usePane();
  const deleteFunnel = useDeleteFunnel(id, () => {
    if (navigation.isFocused()) goBack();
    showToast({ message: t('funnels.funnel.deleted', { name }) });
  });
  const formActions = useLeadFormActions(formUrl);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('funnels.funnel.deleteTitle', { name }),
      message: t('funnels.funnel.deleteMessage'),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteFunnel.mutate();
  }

  return (
    <ActionMenu
      title={name}
      label={t('funnels.funnel.menu')}
      actions={[
        {
          label: t('funnels.funnel.edit'),
          description: t('funnels.funnel.editDescription'),
          icon: Pencil,
          onPress: () => navigation.navigate('FunnelEditor', { funnelId: id }),
        },
        ...formActions,
        {
          label: t('funnels.funnel.delete'),
          icon: Trash2,
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}
