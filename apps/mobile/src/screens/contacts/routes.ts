import type { FeatureRoutes } from '../../navigation/route-types';
import { ContactEditorScreen } from './ContactEditorScreen';
import { ContactsScreen } from './ContactsScreen';

export type ContactParams = {
  Contacts: { newLeadDays?: 7 | 30 } | undefined;
  ContactDetails: { contactId: string };
  ContactEditor: { contactId?: string } | undefined;
};

export const contactRoutes: FeatureRoutes = {
  sections: { Contacts: ContactsScreen },
  editors: { ContactEditor: ContactEditorScreen },
};
