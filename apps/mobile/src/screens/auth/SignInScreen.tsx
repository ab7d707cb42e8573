import { useState } from 'react';

import { CodeStep } from './components/CodeStep';
import { EmailStep } from './components/EmailStep';

export function SignInScreen() {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (isCodeSent) return <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />;
  return (
    <EmailStep
      initialEmail={email}
      onCodeSent={(sentTo) => {
        setEmail(sentTo);
        setIsCodeSent(true);
      }}
    />
  );
}
