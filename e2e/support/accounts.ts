import { expect } from '@playwright/test';
import type { Me, TokenPair, Workspace, WorkspaceRequest } from '@slatebook/contracts';
import { randomUUID } from 'node:crypto';

import { e2eStack } from '../../dev/scripts/environment';
import { consumeSignInCode } from './inbox';

/** A signed-in user, with a client for arranging data through the real API. */
export class Account {
  workspaceId = '';
  memberId = '';

  constructor(
    readonly email: string,
    readonly tokens: TokenPair,
  ) {}

  get<Result>(path: string): Promise<Result> {
    return this.send('GET', path);
  }

  post<Result = { id: string }>(path: string, body?: object): Promise<Result> {
    return this.send('POST', path, body);
  }

  patch<Result = { id: string }>(path: string, body: object): Promise<Result> {
    return this.send('PATCH', path, body);
  }

  send<Result>(method: string, path: string, body?: object): Promise<Result> {
    const headers = {
      Authorization: `Bearer ${this.tokens.accessToken}`,
      'X-Workspace-Id': this.workspaceId,
    };
    return sendJson(method, path, body, headers);
  }

  async selectFirstWorkspace(): Promise<this> {
    const [membership] = (await this.get<Me>('/me')).memberships;
    this.workspaceId = membership?.workspaceId ?? '';
    this.memberId = membership?.id ?? '';
    return this;
  }
}

async function sendJson<Result>(
  method: string,
  path: string,
  body?: object,
  headers = {},
): Promise<Result> {
  const response = await fetch(`${e2eStack.urls.api}${path}`, {
    method,
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return (text ? JSON.parse(text) : undefined) as Result;
}

export function createEmailAddress(name = 'user'): string {
  return `${name}.${randomUUID().slice(0, 8)}@example.com`;
}

export async function signIn(email: string): Promise<Account> {
  let tokens!: TokenPair;
  // Parallel tests that share a demo account replace each other's codes.
  await expect(async () => {
    await sendJson('POST', '/auth/code', { email });
    tokens = await sendJson('POST', '/auth/verify', {
      email,
      code: await consumeSignInCode(email),
    });
  }).toPass({ timeout: 60_000 });
  return new Account(email, tokens).selectFirstWorkspace();
}

/** Creates a user who owns a new, empty workspace. */
export async function createOwner(workspace: Partial<WorkspaceRequest> = {}): Promise<Account> {
  const account = await signIn(createEmailAddress('maya'));
  await account.patch('/me', { name: 'Maya Osei' });
  await account.post<Workspace>('/workspaces', {
    name: 'Northlight Films',
    timezone: 'Europe/London',
    currency: 'GBP',
    ...workspace,
  });
  return account.selectFirstWorkspace();
}

/** Invites a new user to the workspace of `owner`, and accepts for them. */
export async function createMember(
  owner: Account,
  name: string,
  permissions: string[],
): Promise<Account> {
  const email = createEmailAddress(name.split(' ')[0].toLowerCase());
  const { id } = await owner.post('/members', { email, role: 'member', permissions });
  const account = await signIn(email);
  await account.patch('/me', { name });
  await account.post(`/invitations/${id}/accept`);
  return account.selectFirstWorkspace();
}

export function createContact(
  account: Account,
  fields: object = {},
): Promise<{ id: string; email: string }> {
  return account.post('/contacts', {
    firstName: 'Amara',
    lastName: 'Nwosu',
    email: createEmailAddress('amara'),
    ...fields,
  });
}
