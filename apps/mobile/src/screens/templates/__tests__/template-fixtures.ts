export const TEMPLATE_OPTIONS = {
  variables: [
    { name: 'first_name', example: '[First name]' },
    { name: 'shoot_date', example: '26 June' },
  ],
  maxBodyLengths: { chat: 1024, sms: 1600, email: 10_000 },
};

export function buildTemplate(overrides = {}) {
  return {
    id: 'template-1',
    channel: 'chat',
    name: 'Wedding showreel',
    body: 'Hi {{first_name}}',
    mediaAssetId: overrides.media?.id ?? null,
    media: null,
    approval: 'approved',
    rejectionReason: '',
    providerTemplateId: null,
    createdAt: '2027-01-04T09:00:00Z',
    updatedAt: '2027-01-05T09:00:00Z',
    ...overrides,
  };
}
