import FunnelIcon from 'lucide-react-native/icons/funnel';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../../components';
import { useAppNavigation } from '../../../navigation/navigation-actions';

export function NoFunnelsState() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={FunnelIcon}
      tone="violet"
      title={t('funnels.list.emptyTitle')}
      message={t('funnels.list.emptyMessage')}
    >
      <Button
        label={t('funnels.list.emptyAction')}
        icon={Plus}
        requiresNetwork
        onPress={() => navigation.navigate('FunnelEditor')}
      />
    </EmptyState>
  );
}
