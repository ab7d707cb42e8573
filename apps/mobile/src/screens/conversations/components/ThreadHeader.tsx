import type { ConversationDetail } from '@slatebook/contracts';
import { colors, sizes, spacing } from '@slatebook/design-tokens';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Link from 'lucide-react-native/icons/link';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ActionSheet, AppText, Avatar, Icon, IconButton, Touchable } from '../../../components';
import { useFontScale } from '../../../hooks/useFontScale';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAccess } from '../../../hooks/useMembership';
import { usePane } from '../../../hooks/usePane';
import { useAppNavigation } from '../../../navigation/navigation-actions';
import { formatPhone } from '../../../utils/phone';
import { joinDetails } from '../../../utils/text';
import { useStartCall } from '../../calls/useStartCall';
import { getShortName } from '../contact-name';

/** Below this window width times the font scale, Book is in the menu, so the name fits. */
const MIN_WIDTH_FOR_BOOK_BUTTON = 360;

interface ThreadHeaderProps {
  conversation: ConversationDetail;
  projectId?: string;
}

function useBookAction({ conversation: { contactId }, projectId }: ThreadHeaderProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canBook = useAccess('calendar');
  const hasButton = useWindowDimensions().width >= MIN_WIDTH_FOR_BOOK_BUTTON * useFontScale();
  const action = canBook && {
    label: t('conversations.header.book'),
    icon: CalendarPlus,
    onPress: () => navigation.navigate('AppointmentEditor', { contactId, projectId }),
  };
  return { buttonAction: hasButton && action, menuAction: !hasButton && action };
}

interface ThreadTitleProps extends ThreadHeaderProps {
  onOpenChatLink(): void;
}

/** The contact's name, which opens the conversation's menu. */
export function ThreadTitle({ conversation, projectId, onOpenChatLink }: ThreadTitleProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
  const isBesideList = usePane().backControl === 'none';
  const { menuAction } = useBookAction({ conversation, projectId });
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { contact, currentProject: project } = conversation;
  const contactSummary = joinDetails(
    t(`contacts.type.${contact.type}`),
    formatPhone(contact.phone) || contact.email,
  );
  const projectSummary = project
    ? joinDetails(
        project.title,
        t(`projects.status.${project.status}`),
        project.shootDate && formatDate(project.shootDate),
      )
    : undefined;

  return (
    <>
      <Touchable
        aria-label={t('conversations.header.options', { name: contact.fullName })}
        onPress={() => setIsMenuOpen(true)}
        style={styles.title}
      >
        {isBesideList && <Avatar name={contact.fullName} size={44} />}
        <View style={styles.shrinking}>
          <View style={styles.nameLine}>
            <AppText variant="heading" numberOfLines={1} style={styles.shrinking}>
              {contact.fullName}
            </AppText>
            <Icon icon={ChevronDown} size={16} color={colors.textCaption} />
          </View>
          <AppText variant="secondary" numberOfLines={1}>
            {(isBesideList && projectSummary) || contactSummary}
          </AppText>
        </View>
      </Touchable>
      <ActionSheet
        title={contact.fullName}
        isVisible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          {
            label: t('conversations.header.viewContact'),
            description: contactSummary,
            icon: UserRound,
            worksOffline: true,
            onPress: () =>
              navigation.navigate('ContactDetails', { contactId: contact.id }, { pop: true }),
          },
          project !== null && {
            label: t('conversations.header.viewProject'),
            description: projectSummary,
            icon: Clapperboard,
            worksOffline: true,
            onPress: () =>
              navigation.navigate('ProjectDetails', { projectId: project.id }, { pop: true }),
          },
          menuAction,
          {
            label: t('conversations.header.chatLink'),
            description: t('conversations.header.chatLinkDescription', {
              name: getShortName(conversation),
            }),
            icon: Link,
            onPress: onOpenChatLink,
          },
        ]}
      />
    </>
  );
}

export function ThreadActions({ conversation, projectId }: ThreadHeaderProps) {
  const { t } = useTranslation();
  const { contact } = conversation;
  const startCall = useStartCall();
  const { buttonAction } = useBookAction({ conversation, projectId });
  return (
    <>
      {contact.phone !== '' && (
        <IconButton
          icon={Phone}
          label={t('conversations.header.call')}
          onPress={() => startCall(contact)}
        />
      )}
      {buttonAction && <IconButton requiresNetwork {...buttonAction} />}
    </>
  );
}

const styles = StyleSheet.create({
  title: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    // Cancels the gap before the header's own title, which is empty here.
    marginRight: -10,
  },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  shrinking: { flexShrink: 1 },
});
