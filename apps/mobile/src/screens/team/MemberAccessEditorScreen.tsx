import type { Member } from '@slatebook/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/error-messages';
import { useChangeMemberAccess } from '../../api/members-api';
import { AppText, EditorScreen } from '../../components';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useMembership } from '../../hooks/useMembership';
import type { ScreenProps } from '../../navigation/route-types';
import { requestConfirmation } from '../../stores/confirmation-store';
import { showToast } from '../../stores/toast-store';
import { pickChangedFields } from '../../utils/forms';
import { AccessFields } from './components/AccessFields';
import { MemberView } from './components/MemberView';
import type { MemberAccess } from './member-access';
import { getDisplayName } from './member-status';

interface MemberAccessEditorProps {
  member: Member;
}

function MemberAccessEditor({ member }: MemberAccessEditorProps) {
  const { t } = useTranslation();
  const isSelf = useMembership().id === member.id;
  const changeAccess = useChangeMemberAccess(member.id);
  const [initialAccess] = useState<MemberAccess>(() => ({
    role: member.role,
    permissions: [...member.permissions].sort(),
  }));
  const [access, setAccess] = useState(initialAccess);
  const changes = pickChangedFields(initialAccess, access);
  const closeEditor = useDiscardGuard(Object.keys(changes).length > 0);
  const name = getDisplayName(member);

  function confirmSelfDemotion(): Promise<boolean> {
    return requestConfirmation({
      title: t('team.access.stepDownTitle'),
      message: t('team.access.stepDownMessage'),
      confirmLabel: t('team.access.stepDownConfirm'),
      isDestructive: true,
    });
  }

  async function saveAccess(): Promise<void> {
    if (isSelf && changes.role === 'member' && !(await confirmSelfDemotion())) return;
    changeAccess.mutate(changes, {
      onSuccess: () => {
        closeEditor();
        showToast({ message: t('team.access.saved', { name }) });
      },
    });
  }

  return (
    <EditorScreen
      title={t('team.access.editTitle', { name })}
      errorMessage={changeAccess.error ? getErrorMessage(changeAccess.error) : undefined}
      submit={{
        label: t('team.access.submit'),
        isLoading: changeAccess.isPending,
        onPress: saveAccess,
      }}
    >
      <AccessFields value={access} onChange={setAccess} />
      <AppText variant="secondary">{t('team.access.appliesAtOnce')}</AppText>
    </EditorScreen>
  );
}

export function MemberAccessEditorScreen({ route }: ScreenProps<'MemberAccessEditor'>) {
  const { t } = useTranslation();
  return (
    <MemberView memberId={route.params.memberId} title={t('team.access.edit')} Frame={EditorScreen}>
      {(member) => <MemberAccessEditor member={member} />}
    </MemberView>
  );
}
