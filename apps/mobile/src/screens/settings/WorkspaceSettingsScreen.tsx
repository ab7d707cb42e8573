import type {
  PatchedWorkspaceSettingsRequest,
  RegionalOptions,
  WorkspaceSettings,
} from '@slatebook/contracts';
import { spacing } from '@slatebook/design-tokens';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  useRegionalOptions,
  useUpdateWorkspace,
  useWorkspaceSettings,
} from '../../api/account-api';
import {
  CardSkeleton,
  Notice,
  QueryFallback,
  Screen,
  ScreenScrollView,
  SelectField,
} from '../../components';
import { useAccess } from '../../hooks/useMembership';
import { useIsOnline } from '../../stores/connection-store';
import { showToast } from '../../stores/toast-store';
import { buildCurrencyOptions, buildPhoneRegionOptions } from '../auth/regional-options';
import { NameSetting } from './components/NameSetting';
import { TimezoneSetting } from './components/TimezoneSetting';

interface WorkspaceSettingsFieldsProps {
  settings: WorkspaceSettings;
  options: RegionalOptions;
}

function WorkspaceSettingsFields({ settings, options }: WorkspaceSettingsFieldsProps) {
  const { t } = useTranslation();
  const isOwner = useAccess('owner');
  const isOnline = useIsOnline();
  const renameWorkspace = useUpdateWorkspace({ showsErrorInline: true });
  const updateWorkspace = useUpdateWorkspace();
  const isDisabled = !isOwner || !isOnline || updateWorkspace.isPending;
  const { isCurrencyLocked } = settings;

  function saveChanges(changes: PatchedWorkspaceSettingsRequest): void {
    updateWorkspace.mutate(changes, {
      onSuccess: () => showToast({ message: t('settings.saved') }),
    });
  }

  return (
    <>
      {!isOwner && <Notice tone="slate" icon={Lock} message={t('settings.workspace.ownerOnly')} />}
      <NameSetting
        label={t('auth.workspace.name')}
        value={settings.name}
        disabled={isDisabled}
        onSave={(name) => renameWorkspace.mutateAsync({ name })}
      />
      <TimezoneSetting
        label={t('settings.workspace.timezone')}
        hint={t('settings.workspace.timezoneHint')}
        value={settings.timezone}
        disabled={isDisabled}
        onChange={(timezone) => saveChanges({ timezone })}
      />
      <SelectField
        label={t('settings.workspace.phoneRegion')}
        hint={t('settings.workspace.phoneRegionHint')}
        options={buildPhoneRegionOptions(options)}
        value={settings.phoneRegion}
        disabled={isDisabled}
        onChange={(phoneRegion) => saveChanges({ phoneRegion })}
      />
      <SelectField
        label={t('auth.workspace.currency')}
        hint={t(
          isCurrencyLocked ? 'settings.workspace.currencyLocked' : 'auth.workspace.currencyHint',
        )}
        icon={isCurrencyLocked ? Lock : undefined}
        options={buildCurrencyOptions(options)}
        value={settings.currency}
        disabled={isDisabled || isCurrencyLocked}
        onChange={(currency) => saveChanges({ currency })}
      />
    </>
  );
}

export function WorkspaceSettingsScreen() {
  const { t } = useTranslation();
  const settingsQuery = useWorkspaceSettings();
  const optionsQuery = useRegionalOptions();
  return (
    <Screen title={t('settings.entries.WorkspaceSettings.title')}>
      <ScreenScrollView onRefresh={settingsQuery.refetch} contentContainerStyle={styles.content}>
        {settingsQuery.data && optionsQuery.data ? (
          <WorkspaceSettingsFields settings={settingsQuery.data} options={optionsQuery.data} />
        ) : (
          <QueryFallback
            query={settingsQuery.data ? optionsQuery : settingsQuery}
            skeleton={<CardSkeleton lineCount={8} />}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
