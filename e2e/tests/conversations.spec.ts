import type { PaginatedMessageList } from '@slatebook/contracts';
import { randomUUID } from 'node:crypto';

import { createContact } from '../support/accounts';
import {
  getButton,
  getTextField,
  openApp,
  openSection,
  selectOption,
  waitForHandoff,
} from '../support/app';
import {
  createConversation,
  getChatUrl,
  getConversationRow,
  getMessage,
  openChatLinkSheet,
  openThread,
  selectChannel,
} from '../support/conversations';
import { expect, test } from '../support/fixtures';
import { waitForEmail } from '../support/inbox';
import { createTemplate } from '../support/templates';
import { expectVideoToPlay, generateVideo, pickVideo, uploadVideo } from '../support/videos';

test('acceptance 7: an activity-only thread follows the toggle @tablet', async ({
  page,
  owner,
}) => {
  const contact = await createContact(owner);
  await owner.post(`/contacts/${contact.id}/notes`, { body: 'Prefers mornings.' });
  await openApp(page, owner);
  await openSection(page, 'Conversations');
  const toggle = page.getByRole('switch', { name: 'Hide activity-only' });
  const row = getConversationRow(page, 'Amara Nwosu');
  await expect(toggle).toBeChecked();
  await expect(page.getByText('No conversations yet')).toBeVisible();

  await toggle.click();
  await expect(row).toContainText('Maya added a note');
  await toggle.click();
  await expect(row).toBeHidden();
  await toggle.click();
  await expect(row).toBeVisible();

  await page.reload();
  await openSection(page, 'Conversations');
  await expect(row).toBeVisible();
});

test('acceptance 8: a media template moves from queued to sent @tablet', async ({
  page,
  owner,
}) => {
  await createContact(owner);
  await createTemplate(owner, { approve: true, mediaAssetId: (await uploadVideo(owner)).id });
  await openApp(page, owner);
  await openSection(page, 'Conversations');
  await getButton(page, 'New conversation').click();
  await page.getByRole('dialog').getByText('Amara Nwosu').click();
  await expect(page.getByText('Say hello to Amara')).toBeVisible();
  await getButton(page, 'Choose a template').click();

  // The worker sends within milliseconds, so refetches wait until the queued state has been seen.
  let releaseRefetches!: () => void;
  const refetchGate = new Promise<void>((resolve) => (releaseRefetches = resolve));
  await page.route('**/conversations/*/messages', async (route) => {
    if (route.request().method() === 'GET') await refetchGate;
    await route.continue();
  });
  await getButton(page, 'Send to Amara').click();
  const message = getMessage(page, 'Hi Amara, here is our showreel.');
  await expect(message).toContainText('Queued');
  releaseRefetches();
  await expect(message).toContainText('Sent');

  await getButton(message, 'Play Wedding showreel').click();
  await expectVideoToPlay(message);
});

test('a client watches an uploaded video from the e-mailed link and replies', async ({
  page,
  owner,
  openDevice,
}) => {
  const contact = await createContact(owner);
  await openApp(page, owner);
  await openSection(page, 'Settings');
  await getButton(page, /^Templates/).click();
  await getButton(page, 'New template').first().click();
  await getTextField(page, 'Name').fill('Barn showreel');
  await getTextField(page, 'Message').fill('Hi {{first_name}}, here’s a barn wedding.');
  await pickVideo(page, 'Video', await generateVideo());
  await getButton(page, 'Save and approve').click({ timeout: 60_000 });
  await expect(getTextField(page, 'Name')).toBeHidden();

  await openThread(page, owner, await createConversation(owner, contact.id));
  await getButton(page, 'Choose a template').click();
  await getButton(page, 'Send to Amara').click();
  const sentMessage = getMessage(page, 'Hi Amara, here’s a barn wedding.');
  await expect(sentMessage).toContainText('Sent');

  const notice = await waitForEmail(contact.email);
  const clientPage = await openDevice();
  await clientPage.goto(/http\S+\/chat\/\S+/.exec(notice.text)![0]);
  await expect(sentMessage).toContainText('Read');
  await getButton(clientPage, /^Play video/).click();
  await expectVideoToPlay(clientPage);
  await getTextField(clientPage, 'Message').fill('We love it!');
  await getButton(clientPage, 'Send').click();

  await expect(getMessage(page, 'We love it!')).toBeVisible();
  await expect(page.getByText('left to reply without a template')).toBeVisible();
  await getTextField(page, 'Message').fill('Shall we talk dates?');
  await getButton(page, 'Send').click();
  await expect(clientPage.getByText('Shall we talk dates?')).toBeVisible();
});

test('the picker asks for the project and a missing value, and a double tap sends once', async ({
  page,
  owner,
}) => {
  const contact = await createContact(owner);
  const conversationId = await createConversation(owner, contact.id);
  for (const title of ['Barn wedding', 'Engagement film']) {
    await owner.post('/projects', { title, contactId: contact.id, type: 'wedding' });
  }
  await createTemplate(owner, { approve: true, body: '{{project_title}} is due on {{due_date}}.' });
  await openThread(page, owner, conversationId);
  await getButton(page, 'Choose a template').click();
  await selectOption(page, 'Project', 'Engagement film');
  await expect(page.getByText('Fill in to send: Due date', { exact: true })).toBeVisible();
  await getTextField(page, 'Due date').fill('3 July');
  await getButton(page, 'Send to Amara').dblclick();

  await expect(page.getByTestId('message')).toContainText(['Sent']);
  const { results } = await owner.get<PaginatedMessageList>(
    `/conversations/${conversationId}/messages`,
  );
  const bodies = results.filter(({ kind }) => kind === 'message').map(({ body }) => body);
  expect(bodies).toEqual(['Engagement film is due on 3 July.']);
});

test('Message on a project fills templates from that project', async ({ page, owner }) => {
  const { id: contactId } = await createContact(owner);
  const project = await owner.post('/projects', {
    title: 'Barn wedding',
    contactId,
    type: 'wedding',
  });
  await owner.post('/projects', { title: 'Engagement film', contactId, type: 'wedding' });
  await createTemplate(owner, { approve: true, body: 'About {{project_title}}' });
  await openApp(page, owner, `slatebook://projects/${project.id}`);
  await getButton(page, /^Message/).click();
  await getButton(page, 'Choose a template').click();
  await getButton(page, 'Send to Amara').click();

  await expect(getMessage(page, 'About Barn wedding')).toContainText('Sent');
});

test('SMS without a workspace number opens the device composer', async ({ page, owner }) => {
  const contact = await createContact(owner, { phone: '+447700900123' });
  await openThread(page, owner, await createConversation(owner, contact.id));
  await selectChannel(page, 'SMS');
  await getTextField(page, 'Message').fill('Running late');
  const handoff = waitForHandoff(page);
  await getButton(page, 'Open in Messages').click();

  expect(await handoff).toBe('sms:+447700900123?body=Running%20late');
  await expect(page.getByTestId('message-list')).toContainText('Running late');
  await expect(page.getByTestId('message')).toHaveCount(0);
});

test('resetting the chat link revokes the old one and shares the new one', async ({
  page,
  owner,
}) => {
  const conversationId = await createConversation(owner, (await createContact(owner)).id);
  const oldUrl = await getChatUrl(owner, conversationId);
  await openThread(page, owner, conversationId);
  await openChatLinkSheet(page);
  await getButton(page, 'Reset link').click();
  await getButton(page.getByRole('dialog', { name: 'Reset the chat link?' }), 'Reset link').click();
  await expect(page.getByText('The old link no longer works')).toBeVisible();
  const handoff = waitForHandoff(page);
  await getButton(page, 'Share link').click();

  expect((await fetch(await handoff)).status).toBe(200);
  expect((await fetch(oldUrl)).status).toBe(404);
});

test('scrolling up loads older entries', async ({ page, owner }) => {
  const contact = await createContact(owner, { phone: '+447700900123' });
  const conversationId = await createConversation(owner, contact.id);
  for (let index = 0; index <= 50; index += 1) {
    const request = { idempotencyKey: randomUUID(), body: `Entry ${index}.` };
    await owner.post(`/conversations/${conversationId}/device-sms`, request);
  }
  await openThread(page, owner, conversationId);
  const list = page.getByTestId('message-list');
  await expect(list.getByText('Entry 50.')).toBeInViewport();

  await list.hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(list.getByText('Entry 0.')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await getButton(page, 'Go to the latest message').click();
  await expect(list.getByText('Entry 50.')).toBeInViewport();
});
