import type { Member } from '@slatebook/contracts';
import Plus from 'lucide-react-native/icons/plus';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useTranslation } from 'react-i18next';

import { useActiveMembers, useMembers } from '../../api/members-api';
import {
  Button,
  EmptyState,
  QueryView,
  RowGroup,
  Screen,
  ScreenScrollView,
  Section,
  UnavailableState,
} from '../../components';
import { useAccess } from '../../hooks/useMembership';
import { useAppNavigation } from '../../navigation/navigation-actions';
import { MemberRow } from './components/MemberRow';

interface MemberSectionProps {
  title: string;
  members: Member[];
}

function MemberSection({ title, members }: MemberSectionProps) {
  if (members.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {members.map((member) => (
          <MemberRow key={member.id} member={member} />
        ))}
      </RowGroup>
    </Section>
  );
}

function TeamList() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useMembers();
  const members = useActiveMembers();
  const invitations = query.data?.filter(({ status }) => status === 'invited') ?? [];
  const inviteProps = {
    icon: Plus,
    requiresNetwork: true,
    onPress: () => navigation.navigate('MemberInvitation'),
  };

  return (
    <Screen
      title={t('common.sections.Team')}
      subtitle={query.data && t('team.peopleCount', { count: members.length })}
      actions={<Button label={t('team.invite')} size="header" {...inviteProps} />}
    >
      <ScreenScrollView onRefresh={query.refetch}>
        <QueryView query={query}>
          {() => (
            <>
              <MemberSection title={t('team.members')} members={members} />
              <MemberSection title={t('team.invitations')} members={invitations} />
              {members.length + invitations.length === 1 && (
                <EmptyState
                  icon={UserRoundPlus}
                  title={t('team.empty.title')}
                  message={t('team.empty.message')}
                >
                  <Button label={t('team.inviteTitle')} {...inviteProps} />
                </EmptyState>
              )}
            </>
          )}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
}

export function TeamScreen() {
  const { t } = useTranslation();
  if (useAccess('owner')) return <TeamList />;
  return (
    <Screen title={t('common.sections.Team')}>
      <ScreenScrollView>
        <UnavailableState reason="denied" />
      </ScreenScrollView>
    </Screen>
  );
}
