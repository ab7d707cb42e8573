import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMembership, buildPage } from '../../../__tests__/support/test-server';
import { pressButton } from '../../../__tests__/support/user-actions';
import { TEMPLATE_OPTIONS } from '../../templates/__tests__/template-fixtures';
import { buildMessage, buildPreview } from './conversation-fixtures';
import { getButton, getSentRequests, MESSAGES_PATH, openThread } from './thread-support';

test.each([
  ['owner', 'Approve this first, under Settings, Templates.'],
  ['member', 'An owner has to approve this first.'],
])('explains to the %s role why a pending template cannot be sent', async (role, expectedText) => {
  const membership = buildMembership({ role, permissions: ['contacts.all', 'conversations'] });
  const { server } = await openThread({ membership });
  const preview = buildPreview({ approval: 'pending', missingVariables: [] });
  server.onGet('/templates/previews').reply(200, buildPage([preview]));
  fireEvent.press(getButton('Choose a template'));
  await screen.findByText(expectedText);
  expect(getButton('Send to Amara')).toBeDisabled();
});

test('fills a template from the chosen appointment', async () => {
  const { server } = await openThread();
  const appointmentChoices = ['Consultation', 'Shoot'].map((serviceName) => ({
    id: `appointment-${serviceName}`,
    serviceName,
    startUtc: '2037-06-12T09:00:00Z',
    timezone: 'Europe/London',
  }));
  const listed = buildPreview({ appointmentChoices, missingVariables: ['appointment_time'] });
  const chosen = { ...listed, appointmentId: 'appointment-Shoot', missingVariables: [] };
  server.onGet('/templates/previews').reply(200, buildPage([listed]));
  server.onPost('/templates/template-1/preview').reply(200, chosen);
  server.onPost(MESSAGES_PATH).reply(201, buildMessage());
  await pressButton('Choose a template');
  await pressButton(/^Appointment/);
  fireEvent.press(await screen.findByRole('radio', { name: /^Shoot/ }));
  await waitFor(() => expect(getButton('Send to Amara')).toBeEnabled());
  await pressButton('Send to Amara');
  expect(getSentRequests(server)).toMatchObject([{ appointmentId: 'appointment-Shoot' }]);
});

test('names a missing value by its label in the list', async () => {
  const { server } = await openThread();
  const first = buildPreview();
  const second = { ...first, template: { ...first.template, id: 'template-2' } };
  server.onGet('/templates/previews').reply(200, buildPage([first, second]));
  await pressButton('Choose a template');
  expect(await screen.findByText('Hi Amara, expect it on [Due date]')).toBeOnTheScreen();
});

test('a template created from the picker starts on the selected channel', async () => {
  const { server } = await openThread({ conversation: { defaultChannel: 'email' } });
  server.onGet('/templates/previews').reply(200, buildPage([]));
  server.onGet('/templates/variables').reply(200, TEMPLATE_OPTIONS);
  await pressButton('Choose a template');
  await pressButton('New template');
  expect(await screen.findByText('0 of 10,000 characters')).toBeOnTheScreen();
});
