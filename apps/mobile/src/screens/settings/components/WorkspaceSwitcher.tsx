import type { Membership } from '@slatebook/contracts';
import { colors } from '@slatebook/design-tokens';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Avatar, Icon, IconTile, ListRow, RowGroup, Section } from '../../../components';
import { useMembership } from '../../../hooks/useMembership';
import { useAppNavigation } from '../../../navigation/navigation-actions';
import { switchWorkspace, useSessionStore } from '../../../stores/session-store';
import { showToast } from '../../../stores/toast-store';

export function WorkspaceSwitcher() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const currentId = useMembership().workspaceId;
  const memberships = useSessionStore((state) => state.me?.memberships);

  function openWorkspace({ workspace }: Membership): void {
    if (workspace.id === currentId) return;
    switchWorkspace(workspace.id);
    showToast({ message: t('settings.more.switched', { name: workspace.name }) });
  }

  return (
    <Section title={t('settings.groups.workspaces')}>
      <RowGroup>
        {memberships?.map((membership) => {
          const isCurrent = membership.workspaceId === currentId;
          return (
            <ListRow
              key={membership.id}
              role="radio"
              aria-checked={isCurrent}
              title={membership.workspace.name}
              subtitle={t(`team.role.${membership.role}`)}
              leading={<Avatar name={membership.workspace.name} size={36} />}
              trailing={isCurrent && <Icon icon={Check} color={colors.primary} />}
              // Only the open workspace has an offline cache, and switching discards it.
              requiresNetwork={!isCurrent}
              onPress={() => openWorkspace(membership)}
            />
          );
        })}
        <ListRow
          title={t('settings.more.createWorkspace')}
          titleColor={colors.primary}
          leading={<IconTile icon={Plus} />}
          requiresNetwork
          onPress={() => navigation.navigate('WorkspaceCreator')}
        />
      </RowGroup>
    </Section>
  );
}
