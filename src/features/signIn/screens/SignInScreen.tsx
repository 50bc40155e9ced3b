import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/feedback/Banner';
import { HeaderBackground } from '@/components/layout/HeaderBackground';
import { BrandGradient } from '@/components/ui/BrandGradient';
import { Logo } from '@/components/ui/Logo';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { LanguageSelector } from '@/features/profile/components/LanguageSelector';
import { describeUnsentWork } from '@/features/sync/unsentWork';
import { KeyboardScrollView } from '@/platform/keyboard';
import { defineStyles, spacing, useIsWideLayout } from '@/theme';

import { CodeStep } from '../components/CodeStep';
import { EmailStep } from '../components/EmailStep';
import { useSignIn } from '../hooks/useSignIn';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const signIn = useSignIn();
  const { codeRequest, expiredUser, unsentCounts } = signIn;
  const [email, setEmail] = useState(codeRequest?.email ?? expiredUser?.email ?? '');

  const brand = (
    <Column gap="xs" style={styles.brand}>
      <Logo size={isWide ? 120 : 84} />
      <Text variant="display" color="onBrand" role="heading">
        Pinard
      </Text>
      <Text color="onBrandSecondary">{t('signIn.tagline')}</Text>
    </Column>
  );

  return (
    <View role="main" style={styles.page}>
      {isWide && <BrandGradient style={styles.brandPanel}>{brand}</BrandGradient>}
      <KeyboardScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={[isWide && styles.centered, { paddingBottom: insets.bottom }]}
      >
        {!isWide && <HeaderBackground>{brand}</HeaderBackground>}
        <Column style={styles.form}>
          {expiredUser && (
            <Banner
              tone="warning"
              icon="information-circle"
              title={t('signIn.sessionEnded')}
              message={unsentCounts && describeUnsentWork(t, unsentCounts)}
            />
          )}
          {codeRequest ? (
            <CodeStep key={codeRequest.sentAt} signIn={signIn} {...codeRequest} />
          ) : (
            <>
              <EmailStep signIn={signIn} email={email} onChangeEmail={setEmail} />
              <View style={styles.language}>
                <LanguageSelector />
              </View>
            </>
          )}
        </Column>
      </KeyboardScrollView>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  page: { flex: 1, flexDirection: 'row', backgroundColor: palette.page },
  brandPanel: { flex: 1, justifyContent: 'center' },
  brand: { alignItems: 'center', paddingTop: spacing.xxxl, paddingBottom: spacing.xl },
  scroll: { flex: 1 },
  centered: { flexGrow: 1, justifyContent: 'center' },
  form: { width: '100%', maxWidth: 460, alignSelf: 'center', padding: spacing.xxl },
  language: { marginTop: spacing.xxl },
}));
