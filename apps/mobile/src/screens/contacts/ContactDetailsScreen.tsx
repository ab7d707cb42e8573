import { spacing } from '@slatebook/design-tokens';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useContact, useFindListedContact } from '../../api/contacts-api';
import {
  CardSkeleton,
  QueryFallback,
  Screen,
  ScreenScrollView,
  SegmentedControl,
} from '../../components';
import { useMembership } from '../../hooks/useMembership';
import type { ScreenProps } from '../../navigation/route-types';
import { hasAccess, type Access } from '../../utils/access';
import { RelatedAppointments } from '../calendar/components/RelatedAppointments';
import { CallQueueNotice } from '../calls/components/CallQueueNotice';
import { ContactProjects } from '../projects/components/ContactProjects';
import { ContactHeaderActions } from './components/ContactHeaderActions';
import { ContactOverview } from './components/ContactOverview';
import { ContactSummary } from './components/ContactSummary';
import { ContactTimeline } from './components/ContactTimeline';

type ContactTab = 'overview' | 'activity' | 'projects' | 'appointments';

const TABS: { value: ContactTab; access: Access }[] = [
  { value: 'overview', access: 'contacts' },
  { value: 'activity', access: 'contacts' },
  { value: 'projects', access: 'projects' },
  { value: 'appointments', access: 'calendar' },
];

/** The scroll offset past which the name moves to the header. */
const HEADER_TITLE_SCROLL_OFFSET = 118;
/** The window width, at font scale 1, under which the longest tab label is shortened. */
const MIN_FULL_LABELS_WIDTH = 340;

interface ContactDetailsProps {
  contactId: string;
}

function ContactDetails({ contactId }: ContactDetailsProps) {
  const { t } = useTranslation();
  const client = useQueryClient();
  const member = useMembership();
  const query = useContact(contactId);
  const findListedContact = useFindListedContact();
  const { width, fontScale } = useWindowDimensions();
  const [tab, setTab] = useState<ContactTab>('overview');
  const [isNameHidden, setIsNameHidden] = useState(false);
  // The list row lets a member call someone offline whose details were never fetched. After any
  // failure it may belong to a contact that is now deleted or denied.
  const contact =
    query.data ?? (query.errorUpdateCount === 0 ? findListedContact(contactId) : undefined);

  if (!contact) {
    return (
      <Screen>
        <ScreenScrollView>
          <QueryFallback query={query} skeleton={<CardSkeleton lineCount={8} />} />
        </ScreenScrollView>
      </Screen>
    );
  }
  const labelContext = width / fontScale < MIN_FULL_LABELS_WIDTH ? 'short' : undefined;
  const tabOptions = TABS.filter(({ access }) => hasAccess(member, access)).map(({ value }) => ({
    value,
    label: t(`contacts.details.tabs.${value}`, { context: labelContext }),
  }));
  return (
    <Screen
      title={isNameHidden ? contact.fullName : undefined}
      isTitleCompact
      actions={<ContactHeaderActions contact={contact} />}
    >
      <ScreenScrollView
        scrollEventThrottle={100}
        onScroll={(event) =>
          setIsNameHidden(event.nativeEvent.contentOffset.y > HEADER_TITLE_SCROLL_OFFSET)
        }
        onRefresh={() => client.refetchQueries({ type: 'active' })}
      >
        <ContactSummary contact={contact} />
        <CallQueueNotice contactId={contactId} />
        {/* Tabs that still do not fit scroll horizontally instead of truncating. */}
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.tabScroller}
          contentContainerStyle={styles.tabScrollerContent}
        >
          <View style={styles.tabs}>
            <SegmentedControl<ContactTab>
              label={t('contacts.details.tabsLabel')}
              options={tabOptions}
              value={tab}
              onChange={setTab}
            />
          </View>
        </ScrollView>
        {tab === 'overview' && <ContactOverview contact={contact} />}
        {tab === 'activity' && <ContactTimeline contactId={contactId} />}
        {tab === 'projects' && <ContactProjects contactId={contactId} />}
        {tab === 'appointments' && <RelatedAppointments contactId={contactId} />}
      </ScreenScrollView>
    </Screen>
  );
}

export function ContactDetailsScreen({ route }: ScreenProps<'ContactDetails'>) {
  const { contactId } = route.params;
  return <ContactDetails key={contactId} contactId={contactId} />;
}

const styles = StyleSheet.create({
  tabScroller: { marginHorizontal: -spacing.gutter },
  tabScrollerContent: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  tabs: { flexGrow: 1 },
});
