import type { Page } from '@playwright/test';

import { createContact, createEmailAddress, createMember, createOwner } from '../support/accounts';
import { getLondonInstant } from '../support/calendar';
import { captureScreen } from '../support/capture';
import { createConversation, sendVideoTemplate } from '../support/conversations';
import { test } from '../support/fixtures';
import { waitForEmail } from '../support/inbox';
import { LONG_BUSINESS_NAME, LONG_CONTACT_NAME, UNBROKEN_TEXT } from '../support/long-text';

async function captureEmail(page: Page, name: string, address: string, subject: RegExp) {
  await page.setContent((await waitForEmail(address, subject)).html);
  await captureScreen(page, `email-${name}`);
}

test('e-mails to the team', async ({ page }) => {
  const owner = await createOwner({ name: LONG_BUSINESS_NAME });
  const email = createEmailAddress('maximiliana.featherstonehaugh');
  await owner.post('/members', { email, role: 'member', permissions: ['calendar'] });
  await captureEmail(page, 'invitation', email, /invited you/);
  await owner.post('/auth/code', { email });
  await captureEmail(page, 'sign-in-code', email, /code$/);

  const member = await createMember(owner, 'Ana Silva', ['contacts.all', 'calendar']);
  const contact = await createContact(owner, { ...LONG_CONTACT_NAME, type: 'client' });
  const service = await owner.post('/services', { name: 'Wedding shoot', durationMin: 60 });
  await owner.post('/appointments', {
    serviceId: service.id,
    contactId: contact.id,
    memberIds: [member.memberId],
    startUtc: getLondonInstant('10:00'),
  });
  await captureEmail(page, 'notifications', member.email, /^New booking/);
});

test('messages to a client', async ({ page, owner }) => {
  const contact = await createContact(owner);
  const conversationId = await createConversation(owner, contact.id);
  await sendVideoTemplate(owner, conversationId, 'chat');
  await sendVideoTemplate(owner, conversationId, 'email');
  await captureEmail(page, 'chat-notice', contact.email, /sent you/);
  await captureEmail(page, 'message', contact.email, /^A message from/);
});

test('appointment e-mails', async ({ page, owner }) => {
  const contact = await createContact(owner);
  const service = await owner.post('/services', { name: 'Studio interview', durationMin: 60 });
  const { id } = await owner.post('/appointments', {
    serviceId: service.id,
    contactId: contact.id,
    memberIds: [owner.memberId],
    startUtc: getLondonInstant('10:00'),
    address: `The Old Barn, ${UNBROKEN_TEXT}`,
  });
  await captureEmail(page, 'appointment-booked', contact.email, /^Booked/);
  await owner.patch(`/appointments/${id}`, {
    startUtc: getLondonInstant('14:00'),
    endUtc: getLondonInstant('15:00'),
  });
  await captureEmail(page, 'appointment-moved', contact.email, /^Updated/);
  await owner.patch(`/appointments/${id}`, { status: 'cancelled' });
  await captureEmail(page, 'appointment-cancelled', contact.email, /^Cancelled/);
});
