import { useTranslation } from 'react-i18next';

import {
  useNotificationPreferences,
  useUpdateNotificationPreferences,
} from '../../api/notifications-api';
import {
  AppText,
  QueryView,
  RowGroup,
  Screen,
  ScreenScrollView,
  Section,
  ToggleRow,
} from '../../components';
import { useMembership } from '../../hooks/useMembership';
import { hasAccess } from '../../utils/access';
import { PushSettings } from './components/PushSettings';

const TOPICS = [
  { topic: 'newLead', access: 'contacts' },
  { topic: 'newMessage', access: 'conversations' },
  { topic: 'booking', access: 'calendar' },
] as const;

const CHANNELS = [
  { channel: 'inApp', suffix: 'InApp' },
  { channel: 'email', suffix: 'Email' },
] as const;

function PreferenceSections() {
  const { t } = useTranslation();
  const member = useMembership();
  const query = useNotificationPreferences();
  const updatePreferences = useUpdateNotificationPreferences();
  const topics = TOPICS.filter(({ access }) => hasAccess(member, access));
  if (topics.length === 0) return null;

  return (
    <QueryView query={query}>
      {(preferences) =>
        CHANNELS.map(({ channel, suffix }) => (
          <Section key={channel} title={t(`notifications.settings.${channel}`)}>
            <RowGroup>
              {topics.map(({ topic }) => (
                <ToggleRow
                  key={topic}
                  label={t(`notifications.settings.${topic}`)}
                  aria-label={t('notifications.settings.toggle', {
                    topic: t(`notifications.settings.${topic}`),
                    channel: t(`notifications.settings.${channel}`),
                  })}
                  value={preferences[`${topic}${suffix}`]}
                  requiresNetwork
                  onChange={(value) =>
                    updatePreferences.mutate({ name: `${topic}${suffix}`, value })
                  }
                />
              ))}
            </RowGroup>
          </Section>
        ))
      }
    </QueryView>
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('notifications.settings.title')}>
      <ScreenScrollView>
        <PushSettings />
        <PreferenceSections />
        <AppText variant="secondary">{t('notifications.settings.scope')}</AppText>
      </ScreenScrollView>
    </Screen>
  );
}
