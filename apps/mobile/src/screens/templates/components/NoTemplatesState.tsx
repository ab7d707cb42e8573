import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../../components';
import { useAccess } from '../../../hooks/useMembership';
import type { Channel } from '../../conversations/channels';

interface NoTemplatesStateProps {
  /** Set when the list holds the templates of one channel only. */
  channel?: Channel;
  onCreate(): void;
}

export function NoTemplatesState({ channel, onCreate }: NoTemplatesStateProps) {
  const { t } = useTranslation();
  const canCreate = useAccess('settings');
  return (
    <EmptyState
      icon={LayoutTemplate}
      title={t(`templates.empty.title.${channel ?? 'any'}`)}
      message={t(canCreate ? 'templates.empty.message' : 'templates.empty.messageWithoutAccess')}
    >
      {canCreate && (
        <Button label={t('templates.list.add')} icon={Plus} requiresNetwork onPress={onCreate} />
      )}
    </EmptyState>
  );
}
