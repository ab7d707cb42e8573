import type { Member } from '@slatebook/contracts';
import { useTranslation } from 'react-i18next';

import { Pill } from '../../../components';
import { getInvitationStatus, INVITATION_TONES } from '../member-status';

interface MemberPillProps {
  member: Member;
}

/** The state of an invitation, or the role of a member who has joined. */
export function MemberPill({ member }: MemberPillProps) {
  const { t } = useTranslation();
  if (member.status === 'invited') {
    const status = getInvitationStatus(member);
    return <Pill label={t(`team.invitation.status.${status}`)} tone={INVITATION_TONES[status]} />;
  }
  const tone = member.role === 'owner' ? 'violet' : 'slate';
  return <Pill label={t(`team.role.${member.role}`)} tone={tone} />;
}
