// Password reset in two steps: request an emailed code, then enter it with a new password.
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import CodeRequestStep from './CodeRequestStep';
import NewPasswordStep from './NewPasswordStep';

export default function PasswordResetScreen() {
  const params = useLocalSearchParams();
  const [email, setEmail] = useState(String(params.email ?? ''));
  const [isCodeSent, setIsCodeSent] = useState(false);

  function handleCodeSent(recipientEmail) {
    setEmail(recipientEmail);
    setIsCodeSent(true);
  }

  if (isCodeSent) return <NewPasswordStep email={email} onChangeEmail={() => setIsCodeSent(false)} />;
  return <CodeRequestStep initialEmail={email} onCodeSent={handleCodeSent} />;
}
