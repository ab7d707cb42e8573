import type { Passkey } from '@slatebook/contracts';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useDeletePasskey, usePasskeys } from '../../api/passkeys-api';
import {
  AppText,
  EmptyState,
  IconButton,
  IconTile,
  ListRow,
  ListSkeleton,
  Notice,
  QueryView,
  RowGroup,
  Screen,
  ScreenScrollView,
} from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { usePlatformServices } from '../../services/platform-services';
import { requestConfirmation } from '../../stores/confirmation-store';
import { showToast } from '../../stores/toast-store';
import { AddPasskeyButton } from '../auth/components/AddPasskeyButton';

interface PasskeyListProps {
  passkeys: Passkey[];
}

function PasskeyList({ passkeys }: PasskeyListProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const deletePasskey = useDeletePasskey();

  async function confirmRemoval({ id, name }: Passkey): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('auth.passkeys.removeTitle'),
      message: t('auth.passkeys.removeMessage', { name }),
      confirmLabel: t('common.actions.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deletePasskey.mutate(id, {
      onSuccess: () => showToast({ message: t('auth.passkeys.removed') }),
    });
  }

  return (
    <RowGroup>
      {passkeys.map((passkey) => (
        <ListRow
          key={passkey.id}
          title={passkey.name}
          subtitle={t(passkey.lastUsedAt ? 'auth.passkeys.usedAt' : 'auth.passkeys.addedAt', {
            time: formatDateTime(passkey.lastUsedAt ?? passkey.createdAt),
          })}
          subtitleLineCount={2}
          leading={<IconTile icon={KeyRound} tone="violet" />}
          actions={
            <IconButton
              icon={Trash}
              label={t('auth.passkeys.remove', { name: passkey.name })}
              variant="plain"
              disabled={deletePasskey.isPending}
              requiresNetwork
              onPress={() => confirmRemoval(passkey)}
            />
          }
        />
      ))}
    </RowGroup>
  );
}

export function PasskeysScreen() {
  const { t } = useTranslation();
  const query = usePasskeys();
  const isSupported = usePlatformServices().passkeys.isSupported();
  const addButton = isSupported && <AddPasskeyButton icon={Plus} />;
  return (
    <Screen title={t('auth.passkeys.title')}>
      <ScreenScrollView onRefresh={query.refetch}>
        <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />}>
          {(passkeys) =>
            passkeys.length === 0 ? (
              <EmptyState
                icon={KeyRound}
                tone="violet"
                title={t('auth.passkeys.emptyTitle')}
                message={t('auth.passkeys.explanation')}
              >
                {addButton}
              </EmptyState>
            ) : (
              <>
                <AppText variant="secondary">{t('auth.passkeys.explanation')}</AppText>
                <PasskeyList passkeys={passkeys} />
                {addButton}
              </>
            )
          }
        </QueryView>
        {!isSupported && <Notice tone="slate" message={t('auth.passkeys.unsupported')} />}
      </ScreenScrollView>
    </Screen>
  );
}
