import type { Member } from '@slatebook/contracts';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  IconTile,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  ScreenScrollView,
  Section,
} from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useMembership } from '../../hooks/useMembership';
import { useAppNavigation } from '../../navigation/navigation-actions';
import type { ScreenProps } from '../../navigation/route-types';
import { InvitationActions } from './components/InvitationActions';
import { MemberPill } from './components/MemberPill';
import { MemberView } from './components/MemberView';
import { PersonHeader } from './components/PersonHeader';
import { describeAccess } from './member-access';
import { getInvitationStatus, INVITATION_TONES, isOnlyOwner } from './member-status';

interface DetailsFrameProps {
  title: string;
  children: ReactNode;
}

function DetailsFrame({ title, children }: DetailsFrameProps) {
  return (
    <Screen title={title} isTitleCompact>
      <ScreenScrollView>{children}</ScreenScrollView>
    </Screen>
  );
}

interface MemberProps {
  member: Member;
}

function InvitationNotice({ member }: MemberProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const status = getInvitationStatus(member);
  const time = member.invitationExpiresAt && formatDateTime(member.invitationExpiresAt);
  const message = t(`team.invitation.notice.${status}`, { time });
  return <Notice tone={INVITATION_TONES[status]} message={message} />;
}

function AccessList({ member }: MemberProps) {
  const { t } = useTranslation();
  const entries = describeAccess(member);
  return (
    <RowGroup>
      {entries.map(({ label, description }) => (
        <ListRow
          key={label}
          title={label}
          subtitle={description}
          subtitleLineCount={4}
          leading={<IconTile icon={Check} tone="green" />}
        />
      ))}
      {entries.length === 0 && (
        <ListRow
          title={t('team.access.none')}
          subtitle={t('team.access.noneDescription')}
          subtitleLineCount={4}
          leading={<IconTile icon={Lock} tone="slate" />}
        />
      )}
    </RowGroup>
  );
}

interface MemberDetailsProps extends MemberProps {
  /** The only owner can neither change role nor leave. */
  isLastOwner: boolean;
}

function MemberDetails({ member, isLastOwner }: MemberDetailsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isSelf = useMembership().id === member.id;
  const isInvited = member.status === 'invited';
  const editButton = (
    <Button
      label={t('team.access.edit')}
      variant="secondary"
      size="small"
      requiresNetwork
      onPress={() => navigation.navigate('MemberAccessEditor', { memberId: member.id })}
    />
  );

  return (
    <DetailsFrame title={t(isInvited ? 'team.details.invitationTitle' : 'team.details.title')}>
      <PersonHeader name={isInvited ? undefined : member.name} email={member.email}>
        <MemberPill member={member} />
      </PersonHeader>
      {isInvited && <InvitationNotice member={member} />}
      <Section title={t('team.access.title')} trailing={!isLastOwner && editButton}>
        <AccessList member={member} />
      </Section>
      {isLastOwner && <Notice tone="slate" message={t('team.access.onlyOwner')} />}
      {isInvited && <InvitationActions member={member} />}
      {!isInvited && !isLastOwner && (
        <Button
          label={t(isSelf ? 'team.removal.leave' : 'team.removal.remove')}
          variant="plainDanger"
          requiresNetwork
          onPress={() => navigation.navigate('MemberRemoval', { memberId: member.id })}
        />
      )}
    </DetailsFrame>
  );
}

export function MemberDetailsScreen({ route }: ScreenProps<'MemberDetails'>) {
  const { t } = useTranslation();
  return (
    <MemberView
      memberId={route.params.memberId}
      title={t('team.details.title')}
      Frame={DetailsFrame}
    >
      {(member, team) => <MemberDetails member={member} isLastOwner={isOnlyOwner(member, team)} />}
    </MemberView>
  );
}
