import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';

import type { SignIn } from '../hooks/useSignIn';
import { SignInError } from './SignInError';

interface EmailStepProps {
  signIn: SignIn;
  email: string;
  onChangeEmail: (email: string) => void;
}

export function EmailStep({ signIn, email, onChangeEmail }: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const sendCode = (): void => void signIn.sendCode(email.trim());
  const isAddressInvalid = signIn.error?.code === 'invalid_input';
  return (
    <>
      <Text variant="title" role="heading">
        {t('signIn.title')}
      </Text>
      <Text color="textSecondary">{t('signIn.introduction')}</Text>
      <TextField
        label={t('common.email')}
        error={isAddressInvalid ? t('validation.email') : null}
        value={email}
        onChangeText={onChangeEmail}
        onSubmitEditing={sendCode}
        isOutlined
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      {signIn.error && !isAddressInvalid && <SignInError error={signIn.error} />}
      <Button label={t('signIn.sendCode')} isLoading={signIn.isBusy} onPress={sendCode} />
    </>
  );
}
