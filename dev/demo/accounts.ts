/** The users that dev/demo/studio.py creates. They sign in with an e-mailed code like anyone. */
export const DEMO_ACCOUNTS = {
  owner: { email: 'maya@northlight.example', description: 'Owner' },
  assignedMember: { email: 'dev@northlight.example', description: 'Sees only his own contacts' },
};
