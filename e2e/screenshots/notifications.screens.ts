import { createContact, createMember } from '../support/accounts';
import { getButton, openApp } from '../support/app';
import { captureScreen } from '../support/capture';
import { createConversation, getChatUrl, postClientReply } from '../support/conversations';
import { expect, test } from '../support/fixtures';
import { LONG_CONTACT_NAME, UNBROKEN_TEXT } from '../support/long-text';

test('demo notifications', async ({ page, demoOwner }) => {
  await openApp(page, demoOwner);
  await getButton(page, /^Notifications/).click();
  await captureScreen(page, 'notifications-list');
  await getButton(page, 'Notification settings').click();
  await captureScreen(page, 'notifications-settings');
});

test('no notifications, with push denied', async ({ page, owner }) => {
  await page.addInitScript(() => localStorage.setItem('preview:push', 'denied'));
  await openApp(page, owner);
  await getButton(page, 'Notifications').click();
  await captureScreen(page, 'notifications-empty');
  await getButton(page, 'Notification settings').click();
  await captureScreen(page, 'notifications-push-denied');
});

test('long notifications', async ({ page, owner }) => {
  const member = await createMember(owner, 'Ana Silva', ['contacts.all']);
  const contact = await createContact(member, { ...LONG_CONTACT_NAME, type: 'lead' });
  const chatUrl = await getChatUrl(owner, await createConversation(owner, contact.id));
  await openApp(page, owner);
  await expect(getButton(page, 'Notifications, 1 unread')).toBeVisible();
  await postClientReply(chatUrl, `We’re getting married in ${UNBROKEN_TEXT}. Are you free?`);
  await expect(page.getByTestId('notification-banner')).toBeVisible();
  await captureScreen(page, 'notifications-banner');
  await getButton(page, 'Notifications, 2 unread').click();
  await captureScreen(page, 'notifications-long');
  await page.context().setOffline(true);
  await captureScreen(page, 'notifications-offline');
});
