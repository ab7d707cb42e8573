export const CONVERSATION_ID = '00000000-0000-4000-8000-0000000000c1';

export function buildConversation(overrides = {}) {
  return {
    id: CONVERSATION_ID,
    contactId: 'contact-amara',
    contactName: 'Amara Nwosu',
    hasMessages: true,
    isAwaitingReply: false,
    unreadCount: 0,
    lastMessageAt: '2027-01-04T09:00:00Z',
    lastMessage: null,
    contact: {
      id: 'contact-amara',
      firstName: 'Amara',
      fullName: 'Amara Nwosu',
      company: '',
      type: 'client',
      email: 'amara@example.com',
      phone: '+447700900123',
    },
    currentProject: null,
    isChatWindowOpen: true,
    chatWindowEndsAt: new Date(Date.now() + 3_600_000).toISOString(),
    availableChannels: ['chat', 'sms', 'email'],
    defaultChannel: 'chat',
    smsMode: 'gateway',
    ...overrides,
  };
}

export function buildMessage(overrides = {}) {
  return {
    id: 'message-1',
    conversationId: CONVERSATION_ID,
    kind: 'message',
    channel: 'chat',
    direction: 'out',
    status: 'sent',
    error: null,
    subject: '',
    body: 'Hello',
    senderId: null,
    senderName: null,
    templateName: '',
    media: null,
    activity: null,
    idempotencyKey: null,
    createdAt: '2027-01-04T09:00:00Z',
    ...overrides,
  };
}

export function buildPreview({ approval = 'approved', ...overrides } = {}) {
  return {
    template: { id: 'template-1', name: 'Due date', channel: 'chat', media: null, approval },
    text: 'Hi Amara, expect it on {{due_date}}',
    segments: [
      { text: 'Hi ', variable: null, isMissing: false },
      { text: 'Amara', variable: 'first_name', isMissing: false },
      { text: ', expect it on ', variable: null, isMissing: false },
      { text: '{{due_date}}', variable: 'due_date', isMissing: true },
    ],
    missingVariables: ['due_date'],
    projectId: null,
    appointmentId: null,
    projectChoices: [],
    appointmentChoices: [],
    ...overrides,
  };
}
