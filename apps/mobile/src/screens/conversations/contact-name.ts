import type { ConversationDetail } from '@slatebook/contracts';

/** The name for a sentence about the contact, who may have a last name only. */
export function getShortName({ contact }: ConversationDetail): string {
  return contact.firstName || contact.fullName;
}
