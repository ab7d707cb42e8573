import type { Member } from '@slatebook/contracts';
import { spacing } from '@slatebook/design-tokens';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, IconTile, ListRow } from '../../../components';
import { useMembership } from '../../../hooks/useMembership';
import { useAppNavigation, useOpenDetail } from '../../../navigation/navigation-actions';
import { summarizeAccess } from '../member-access';
import { getDisplayName, getInvitationStatus } from '../member-status';
import { MemberPill } from './MemberPill';

interface MemberRowProps {
  member: Member;
}

/** Has a pill only for an owner, and for an invitation that has expired or failed. */
export function MemberRow({ member }: MemberRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isSelf = useMembership().id === member.id;
  const isSelected = useOpenDetail()?.params?.memberId === member.id;
  const isInvited = member.status === 'invited';
  return (
    <ListRow
      title={isSelf ? t('team.you', { name: member.name }) : getDisplayName(member)}
      subtitle={summarizeAccess(member)}
      subtitleLineCount={3}
      leading={
        isInvited ? <IconTile icon={Mail} tone="slate" size={40} /> : <Avatar name={member.name} />
      }
      trailing={!isInvited && member.role === 'owner' && <MemberPill member={member} />}
      isSelected={isSelected}
      onPress={() => navigation.navigate('MemberDetails', { memberId: member.id })}
    >
      {isInvited && getInvitationStatus(member) !== 'pending' && (
        <View style={styles.status}>
          <MemberPill member={member} />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'flex-start', marginTop: spacing.xs },
});
