import { expect } from '@playwright/test';

import { e2eStack } from '../../dev/scripts/environment';

export interface Email {
  id: string;
  subject: string;
  text: string;
  html: string;
  time: string;
  to: { address: string }[];
}

async function listEmails(address: string, subject: RegExp): Promise<Email[]> {
  const emails = (await (await fetch(`${e2eStack.urls.inbox}/api/email`)).json()) as Email[];
  return emails
    .filter((email) => email.to[0]?.address === address && subject.test(email.subject))
    .sort((a, b) => b.time.localeCompare(a.time));
}

/** Returns the newest e-mail to `address` whose subject matches. */
export async function waitForEmail(address: string, subject = /./): Promise<Email> {
  await expect.poll(() => listEmails(address, subject), `e-mail to ${address}`).not.toEqual([]);
  return (await listEmails(address, subject))[0];
}

/** Reads the newest sign-in code and deletes its e-mail, so that the next call waits again. */
export async function consumeSignInCode(address: string): Promise<string> {
  const { id, subject } = await waitForEmail(address, /^\d{6} /);
  await fetch(`${e2eStack.urls.inbox}/api/email/${id}`, { method: 'DELETE' });
  return subject.slice(0, 6);
}
