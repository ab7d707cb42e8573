import { getButton, openApp, openSection } from '../support/app';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

test('contacts', async ({ page, demoOwner }) => {
  await openApp(page, demoOwner);
  await openSection(page, 'Contacts');
  await captureScreen(page, 'contacts-list');
  await getButton(page, 'Add contact').click();
  await getButton(page, 'Save contact').click();
  await captureScreen(page, 'contacts-editor-errors');
});
