import { useEffect, useState } from 'react';

import { DEMO_ACCOUNTS } from '../../demo/accounts';

const POLL_INTERVAL_MS = 1500;

async function fetchLatestCode(): Promise<string | undefined> {
  const emails: { subject: string; time: string }[] = await (
    await fetch('/inbox/api/email')
  ).json();
  return emails
    .sort((a, b) => b.time.localeCompare(a.time))
    .map((email) => /^\d{6}/.exec(email.subject)?.[0])
    .find(Boolean);
}

export function SignInHelp() {
  const [code, setCode] = useState<string>();
  useEffect(() => {
    const timer = setInterval(
      () => fetchLatestCode().then(setCode, () => setCode(undefined)),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <>
      <section>
        <h2>Demo accounts (click to copy)</h2>
        {Object.values(DEMO_ACCOUNTS).map(({ email, description }) => (
          <p key={email} className="secondary">
            <button onClick={() => navigator.clipboard.writeText(email)}>{email}</button>
            <br />
            {description}
          </p>
        ))}
      </section>
      <section>
        <h2>Latest sign-in code</h2>
        {code ? (
          <p className="code">{code}</p>
        ) : (
          <p className="secondary">Ask for a code in the app.</p>
        )}
      </section>
    </>
  );
}
