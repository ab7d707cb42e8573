import { createContact } from '../support/accounts';
import { getButton, getTextField, openApp } from '../support/app';
import { captureScreen } from '../support/capture';
import { buildContactLink, openContactTab } from '../support/contacts';
import { test } from '../support/fixtures';
import { LONG_CONTACT_NAME } from '../support/long-text';
import { scrollTo } from '../support/scroll';

const PHONE = '+447700900123';

test('call sheet', async ({ page, owner }) => {
  await owner.post('/workflows', { name: 'Follow-up', trigger: 'call_logged', steps: [] });
  const contact = await createContact(owner, { phone: PHONE });
  await openApp(page, owner, buildContactLink(owner, contact.id));
  await getButton(page, 'Call').click();
  await getButton(page, 'Log call').click();
  await captureScreen(page, 'calls-sheet-error');
  await page.getByRole('radio', { name: 'No answer' }).click();
  await captureScreen(page, 'calls-sheet');
});

test('call that is queued offline, then refused', async ({ page, context, owner }) => {
  const contact = await createContact(owner, {
    ...LONG_CONTACT_NAME,
    phone: PHONE,
  });
  await openApp(page, owner, buildContactLink(owner, contact.id));
  await openContactTab(page, 'Activity');
  await page.getByText('Nothing has happened yet').waitFor();
  await context.setOffline(true);
  await getButton(page, 'Call').click();
  await page.getByRole('radio', { name: 'Connected' }).click();
  await getTextField(page, 'Notes').fill('Wants the quote by Friday.');
  await captureScreen(page, 'calls-sheet-offline');
  await getButton(page, 'Log call').click();
  await scrollTo(page.getByText('Pending'), 'center');
  await page.getByText(/^Call saved/).waitFor({ state: 'hidden' });
  await captureScreen(page, 'calls-pending');
  await owner.send('DELETE', `/contacts/${contact.id}`);
  await context.setOffline(false);
  await getButton(page, 'Copy notes').waitFor();
  await captureScreen(page, 'calls-refused');
  await getButton(page.getByRole('dialog'), 'Close').click();
  await captureScreen(page, 'calls-contact-deleted');
});

test('call on a device without a dialer', async ({ page, owner }) => {
  const contact = await createContact(owner, { phone: PHONE });
  await openApp(page, owner, buildContactLink(owner, contact.id));
  await getButton(page, 'Call').waitFor();
  // The preview's `openUrl` only logs the URL, so it rejects when `console.info` throws.
  await page.evaluate(() => {
    console.info = () => {
      throw new Error('No app can open a tel: URL.');
    };
  });
  await getButton(page, 'Call').click();
  await page.getByText(/^The call didn’t start/).waitFor();
  await captureScreen(page, 'calls-dialer-failed');
});
