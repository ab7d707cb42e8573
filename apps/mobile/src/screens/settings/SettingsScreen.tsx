import { tones } from '@slatebook/design-tokens';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { signOut } from '../../api/account-api';
import {
  AppText,
  IconTile,
  ListRow,
  RowGroup,
  Screen,
  ScreenScrollView,
  Section,
} from '../../components';
import { useIsWide } from '../../hooks/useLayout';
import { useMembership } from '../../hooks/useMembership';
import { useAppNavigation, useOpenDetail } from '../../navigation/navigation-actions';
import { usePlatformServices } from '../../services/platform-services';
import { requestConfirmation } from '../../stores/confirmation-store';
import { hasAccess } from '../../utils/access';
import {
  ACCOUNT_ENTRIES,
  PLAN_ENTRY,
  STUDIO_ENTRIES,
  type SettingsEntry,
} from './settings-entries';

interface SettingsGroupProps {
  title: string;
  entries: SettingsEntry[];
}

function SettingsGroup({ title, entries }: SettingsGroupProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const member = useMembership();
  const openScreenName = useOpenDetail()?.name;
  const isWide = useIsWide();
  return (
    <Section title={title}>
      <RowGroup>
        {entries
          .filter(({ access }) => hasAccess(member, access))
          .map(({ screen, icon, tone }) => (
            <ListRow
              key={screen}
              aria-label={t(`settings.entries.${screen}.title`)}
              title={t(`settings.entries.${screen}.title`)}
              subtitle={t(`settings.entries.${screen}.description`)}
              subtitleLineCount={2}
              leading={<IconTile icon={icon} tone={tone} />}
              hasChevron={!isWide}
              isSelected={screen === openScreenName}
              onPress={() => navigation.navigate(screen)}
            />
          ))}
      </RowGroup>
    </Section>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { billing, device } = usePlatformServices();
  const openScreenName = useOpenDetail()?.name;

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOut.title'),
      message: t('settings.signOut.message'),
      confirmLabel: t('auth.signOut'),
    });
    if (isConfirmed) signOut();
  }

  return (
    <Screen title={t('common.sections.Settings')}>
      <ScreenScrollView testID="settings-list">
        <SettingsGroup title={t('settings.groups.account')} entries={ACCOUNT_ENTRIES} />
        <SettingsGroup
          title={t('settings.groups.studio')}
          entries={billing ? [...STUDIO_ENTRIES, PLAN_ENTRY] : STUDIO_ENTRIES}
        />
        <RowGroup>
          <ListRow
            title={t('auth.signOut')}
            leading={<IconTile icon={LogOut} tone="slate" />}
            onPress={confirmSignOut}
          />
          <ListRow
            title={t('settings.deletion.title')}
            titleColor={tones.red.text}
            leading={<IconTile icon={Trash} tone="red" />}
            isSelected={openScreenName === 'DeleteAccount'}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
        <AppText variant="caption" isCentered>
          {t('settings.version', { version: device.getAppVersion() })}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
