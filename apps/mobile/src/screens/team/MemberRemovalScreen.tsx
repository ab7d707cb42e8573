import type { Member } from '@slatebook/contracts';
import { colors } from '@slatebook/design-tokens';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/error-messages';
import { useActiveMembers, useRemovalPreview, useRemoveMember } from '../../api/members-api';
import { AppText, Avatar, EditorScreen, QueryView, SelectField } from '../../components';
import { useMembership } from '../../hooks/useMembership';
import { openSection } from '../../navigation/navigation-actions';
import type { ScreenProps } from '../../navigation/route-types';
import { showToast } from '../../stores/toast-store';
import { HandoverSummary } from './components/HandoverSummary';
import { MemberView } from './components/MemberView';

interface MemberRemovalProps {
  member: Member;
}

function MemberRemoval({ member: { id, name } }: MemberRemovalProps) {
  const { t } = useTranslation();
  const ownId = useMembership().id;
  const isSelf = ownId === id;
  const candidates = useActiveMembers().filter((other) => other.id !== id);
  const [selectedId, setSelectedId] = useState(ownId);
  const successor =
    candidates.find((other) => other.id === selectedId) ??
    candidates.find((other) => other.role === 'owner');
  const previewQuery = useRemovalPreview(id, successor?.id);
  const removeMember = useRemoveMember(id);

  function submitRemoval(): void {
    if (!successor) return;
    removeMember.mutate(successor.id, {
      onSuccess: () => {
        if (isSelf) return;
        openSection('Team');
        showToast({ message: t('team.removal.done', { name }) });
      },
    });
  }

  return (
    <EditorScreen
      title={isSelf ? t('team.removal.leave') : t('team.removal.removeTitle', { name })}
      errorMessage={removeMember.error ? getErrorMessage(removeMember.error) : undefined}
      submit={{
        label: t(isSelf ? 'team.removal.leaveSubmit' : 'team.removal.submit'),
        variant: 'danger',
        // The owner must have seen the clashes of this successor.
        disabled: !successor || !previewQuery.data,
        isLoading: removeMember.isPending,
        onPress: submitRemoval,
      }}
    >
      <AppText color={colors.textSecondary}>
        {isSelf ? t('team.removal.leaveExplanation') : t('team.removal.explanation', { name })}
      </AppText>
      <SelectField
        label={t('team.removal.successor')}
        options={candidates.map((other) => ({
          value: other.id,
          label: other.id === ownId ? t('team.you', { name: other.name }) : other.name,
          leading: <Avatar name={other.name} />,
        }))}
        value={successor?.id}
        onChange={setSelectedId}
      />
      <QueryView query={previewQuery}>
        {(preview) => <HandoverSummary preview={preview} successorName={successor?.name ?? ''} />}
      </QueryView>
    </EditorScreen>
  );
}

export function MemberRemovalScreen({ route }: ScreenProps<'MemberRemoval'>) {
  const { t } = useTranslation();
  return (
    <MemberView
      memberId={route.params.memberId}
      title={t('team.removal.remove')}
      Frame={EditorScreen}
    >
      {(member) => <MemberRemoval member={member} />}
    </MemberView>
  );
}
