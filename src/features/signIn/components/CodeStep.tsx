import { useState, type ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

import { useSecondsUntilResend } from '../hooks/useSecondsUntilResend';
import type { SignIn } from '../hooks/useSignIn';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { SignInError } from './SignInError';

interface CodeStepProps {
  signIn: SignIn;
  email: string;
  sentAt: number;
}

export function CodeStep({ signIn, email, sentAt }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const secondsUntilResend = useSecondsUntilResend(sentAt);

  async function submitIfComplete(enteredCode: string): Promise<void> {
    if (enteredCode.length < CODE_LENGTH) return;
    const error = await signIn.submitCode(email, enteredCode);
    // A full input ignores further digits, so it would also ignore the correct code.
    if (error?.code === 'invalid_code') setCode('');
  }

  return (
    <>
      <Text variant="title" role="heading">
        {t('signIn.checkEmail')}
      </Text>
      <Text color="textSecondary">
        <Trans
          i18nKey="signIn.codeSent"
          components={{ email: <Text variant="strong">{email}</Text> }}
        />
      </Text>
      <CodeInput
        label={t('signIn.code')}
        value={code}
        isInvalid={signIn.error?.code === 'invalid_code'}
        onSubmit={() => void submitIfComplete(code)}
        onChange={(enteredCode) => {
          setCode(enteredCode);
          if (enteredCode !== code) void submitIfComplete(enteredCode);
        }}
      />
      {signIn.error && <SignInError error={signIn.error} />}
      <Button
        label={t('signIn.title')}
        isLoading={signIn.isBusy}
        isDisabled={code.length < CODE_LENGTH}
        onPress={() => void submitIfComplete(code)}
      />
      <Row justify="space-between" shouldWrap>
        <Button variant="link" label={t('signIn.changeEmail')} onPress={signIn.changeEmail} />
        {secondsUntilResend > 0 ? (
          <Text variant="caption" color="textSecondary">
            {t('signIn.resendIn', { seconds: String(secondsUntilResend).padStart(2, '0') })}
          </Text>
        ) : (
          <Button
            variant="link"
            label={t('signIn.resend')}
            onPress={() => void signIn.sendCode(email)}
          />
        )}
      </Row>
    </>
  );
}
