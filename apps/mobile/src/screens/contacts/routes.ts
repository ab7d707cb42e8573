import type { FeatureRoutes } from '../../navigation/route-types';
import { CallHost } from '../calls/CallHost';
import { ContactDetailsScreen } from './ContactDetailsScreen';
import { ContactEditorScreen } from './ContactEditorScreen';
import { ContactsScreen } from './ContactsScreen';

export type ContactParams = {
  Contacts: { newLeadDays?: 7 | 30 } | undefined;
  ContactDetails: { contactId: string };
  /** With `opensDetails`, saving opens the contact in the Contacts tab. */
  ContactEditor: { contactId?: string; opensDetails?: boolean } | undefined;
};

export const contactRoutes: FeatureRoutes = {
  sections: { Contacts: ContactsScreen },
  details: { ContactDetails: ContactDetailsScreen },
  editors: { ContactEditor: ContactEditorScreen },
  links: { contacts: { section: 'Contacts', screen: 'ContactDetails', idParam: 'contactId' } },
  Host: CallHost,
};
