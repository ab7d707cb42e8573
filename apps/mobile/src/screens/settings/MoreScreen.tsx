import { useFocusEffect } from '@react-navigation/native';
import type { Tone } from '@slatebook/design-tokens';
import { useTranslation } from 'react-i18next';

import { fetchAccount, refreshAccount } from '../../api/account-api';
import { getErrorMessage } from '../../api/error-messages';
import {
  Avatar,
  IconTile,
  ListRow,
  RowGroup,
  Screen,
  ScreenScrollView,
  Section,
} from '../../components';
import { useIsWide } from '../../hooks/useLayout';
import { useMembership } from '../../hooks/useMembership';
import { openSection, useAppNavigation } from '../../navigation/navigation-actions';
import type { SectionName } from '../../navigation/route-types';
import { useAccessibleSections } from '../../navigation/sections';
import { useSessionStore } from '../../stores/session-store';
import { showErrorToast } from '../../stores/toast-store';
import { InvitationCard } from '../auth/components/InvitationCard';
import { WorkspaceSwitcher } from './components/WorkspaceSwitcher';

const SECTION_TONES: Partial<Record<SectionName, Tone>> = {
  Projects: 'pink',
  Funnels: 'violet',
  Team: 'teal',
  Settings: 'slate',
};

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const member = useMembership();
  const hasSidebar = useIsWide();
  const invitations = useSessionStore((state) => state.me?.invitations) ?? [];
  const sections = useAccessibleSections().filter((section) => section.isInMore);
  // No socket event announces an invitation to another workspace.
  useFocusEffect(refreshAccount);

  return (
    <Screen title={t(hasSidebar ? 'settings.more.accountTitle' : 'common.sections.More')}>
      <ScreenScrollView
        isFullWidth
        onRefresh={() => fetchAccount().catch((error) => showErrorToast(getErrorMessage(error)))}
      >
        <RowGroup>
          <ListRow
            title={member.name}
            subtitle={member.email}
            leading={<Avatar name={member.name} size={52} />}
            hasChevron
            onPress={() => navigation.navigate('Profile')}
          />
        </RowGroup>
        {!hasSidebar && (
          <RowGroup testID="more-sections">
            {sections.map(({ name, icon }) => (
              <ListRow
                key={name}
                aria-label={t(`common.sections.${name}`)}
                title={t(`common.sections.${name}`)}
                subtitle={t(`settings.more.${name}`, { defaultValue: '' })}
                leading={<IconTile icon={icon} tone={SECTION_TONES[name]} />}
                hasChevron
                onPress={() => openSection(name)}
              />
            ))}
          </RowGroup>
        )}
        {invitations.length > 0 && (
          <Section title={t('auth.invitations.section')}>
            {invitations.map((invitation) => (
              <InvitationCard key={invitation.id} invitation={invitation} />
            ))}
          </Section>
        )}
        <WorkspaceSwitcher />
      </ScreenScrollView>
    </Screen>
  );
}
