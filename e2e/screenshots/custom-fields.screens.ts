import { getButton, getTextField, openApp } from '../support/app';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { openSetting } from '../support/team';

test('custom fields', async ({ page, demoOwner }) => {
  await openApp(page, demoOwner);
  await openSetting(page, 'Custom fields');
  await captureScreen(page, 'custom-fields-list');
  await getButton(page, 'Actions for Package').click();
  await captureScreen(page, 'custom-fields-menu');
  await getButton(page, 'Remove').click();
  await getButton(page, 'Cancel').waitFor();
  await captureScreen(page, 'custom-fields-remove');
  await getButton(page, 'Cancel').click();
  await getButton(page, /^Package/).click();
  await captureScreen(page, 'custom-fields-editor');
});

test('first custom field', async ({ page, owner }) => {
  await openApp(page, owner);
  await openSetting(page, 'Custom fields');
  await captureScreen(page, 'custom-fields-empty');
  await getButton(page, 'Add field').click();
  await getButton(page, /^Kind:/).click();
  await captureScreen(page, 'custom-fields-kind');
  await page.getByRole('radio', { name: 'Choice' }).click();
  await getButton(page, 'Save field').click();
  await captureScreen(page, 'custom-fields-editor-errors');
  await getTextField(page, 'Name').fill(
    'Where they first heard about the studio and who told them',
  );
  await getTextField(page, 'Option 1').fill('A friend');
  await getButton(page, 'Save field').click();
  await getButton(page, /^Actions for/).waitFor();
  await captureScreen(page, 'custom-fields-long');
});
