import Plus from 'lucide-react-native/icons/plus';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../../components';
import { useAppNavigation } from '../../../navigation/navigation-actions';

export function FirstContactCard() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={UserRoundPlus}
      title={t('dashboard.empty.title')}
      message={t('dashboard.empty.message')}
    >
      <Button
        label={t('dashboard.empty.action')}
        icon={Plus}
        requiresNetwork
        onPress={() => navigation.navigate('ContactEditor')}
      />
      <Button
        label={t('dashboard.empty.import')}
        variant="plain"
        size="header"
        requiresNetwork
        onPress={() => navigation.navigate('ContactImport')}
      />
    </EmptyState>
  );
}
