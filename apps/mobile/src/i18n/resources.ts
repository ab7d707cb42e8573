import auth from './locales/en/auth.json';
import billing from './locales/en/billing.json';
import calendar from './locales/en/calendar.json';
import calls from './locales/en/calls.json';
import common from './locales/en/common.json';
import contactFiles from './locales/en/contactFiles.json';
import contacts from './locales/en/contacts.json';
import conversations from './locales/en/conversations.json';
import customFields from './locales/en/customFields.json';
import dashboard from './locales/en/dashboard.json';
import funnels from './locales/en/funnels.json';
import media from './locales/en/media.json';
import notifications from './locales/en/notifications.json';
import projects from './locales/en/projects.json';
import services from './locales/en/services.json';
import settings from './locales/en/settings.json';
import team from './locales/en/team.json';
import templates from './locales/en/templates.json';
import workflows from './locales/en/workflows.json';

/** A feature's `errors` object maps the server's error codes to the app's wording. */
export const translation = {
  common,
  auth,
  billing,
  calendar,
  calls,
  contactFiles,
  contacts,
  conversations,
  customFields,
  dashboard,
  funnels,
  media,
  notifications,
  projects,
  services,
  settings,
  team,
  templates,
  workflows,
};
