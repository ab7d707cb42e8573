import type { Member } from '@slatebook/contracts';
import Mail from 'lucide-react-native/icons/mail';
import Plus from 'lucide-react-native/icons/plus';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useTranslation } from 'react-i18next';

import { useActiveMembers, useMembers } from '../../api/members-api';
import {
  Avatar,
  Button,
  EmptyState,
  IconTile,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  ScreenScrollView,
  Section,
  UnavailableState,
} from '../../components';
import { useAccess, useMembership } from '../../hooks/useMembership';
import { useAppNavigation, useOpenDetail } from '../../navigation/navigation-actions';
import { MemberPill } from './components/MemberPill';
import { summarizeAccess } from './member-access';
import { getDisplayName, getInvitationStatus } from './member-status';

/** The default role and a pending invitation are implied by the row's section. */
function hasPill(member: Member): boolean {
  return member.status === 'invited'
    ? getInvitationStatus(member) !== 'pending'
    : member.role === 'owner';
}

interface MemberSectionProps {
  title: string;
  members: Member[];
}

function MemberSection({ title, members }: MemberSectionProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const ownId = useMembership().id;
  const openMemberId = useOpenDetail()?.params?.memberId;
  if (members.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {members.map((member) => (
          <ListRow
            key={member.id}
            title={
              member.id === ownId ? t('team.you', { name: member.name }) : getDisplayName(member)
            }
            subtitle={summarizeAccess(member)}
            subtitleLineCount={3}
            leading={
              member.status === 'invited' ? (
                <IconTile icon={Mail} tone="slate" size={40} />
              ) : (
                <Avatar name={member.name} />
              )
            }
            trailing={hasPill(member) && <MemberPill member={member} />}
            wrapsTrailing={member.status === 'invited'}
            isSelected={member.id === openMemberId}
            onPress={() => navigation.navigate('MemberDetails', { memberId: member.id })}
          />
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
      <ScreenScrollView isFullWidth onRefresh={query.refetch}>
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
