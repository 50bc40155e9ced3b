import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar } from '@/components/ui/Avatar';
import { Button, type ButtonProps } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSession } from '@/providers/sessionContext';
import { defineStyles, radii, sizes, spacing } from '@/theme';

import { HeaderBackground } from './HeaderBackground';

export type HeaderAction = ButtonProps & { icon: IconName };

interface ScreenHeaderProps {
  title: string;
  subtitle?: string | null;
  isTab: boolean;
  actions: HeaderAction[];
  hero?: ReactNode;
}

function HeaderBackArrow({ isOnBrand }: { isOnBrand?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      label={t('common.back')}
      color={isOnBrand ? 'onBrand' : 'text'}
      onPress={() => navigation.goBack()}
    />
  );
}

export function PhoneHeader(props: ScreenHeaderProps): ReactElement {
  const { title, subtitle, isTab, actions, hero } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { profile } = useSession();
  return (
    <HeaderBackground>
      <Row>
        {!isTab && <HeaderBackArrow isOnBrand />}
        <Column gap="none" shouldFill style={styles.titles}>
          <Text variant={isTab ? 'title' : 'heading'} color="onBrand" role="heading">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="onBrandSecondary">
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {actions.map(({ icon, label, onPress, isDisabled, isLoading }) => (
          <IconButton
            key={label}
            {...{ icon, label, onPress, isDisabled, isLoading }}
            color="onBrand"
          />
        ))}
        {isTab && (
          <Touchable
            aria-label={t('profile.title')}
            style={styles.avatarTarget}
            onPress={() => navigation.navigate('Profile')}
          >
            <Avatar name={profile.full_name} isOnBrand />
          </Touchable>
        )}
      </Row>
      {hero ? <View style={styles.hero}>{hero}</View> : null}
    </HeaderBackground>
  );
}

export function WideHeader({ title, subtitle, isTab, actions }: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Row style={[styles.wideHeader, { marginTop: insets.top }]}>
      {!isTab && <HeaderBackArrow />}
      <Column gap="none" shouldFill style={styles.titles}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions.map((action) => (
        <Button key={action.label} variant="outline" {...action} />
      ))}
    </Row>
  );
}

const useStyles = defineStyles((palette) => ({
  // As tall as a title with a subtitle, so that the body stays in position when one loads.
  titles: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  avatarTarget: { padding: spacing.xs, margin: -spacing.xs },
  hero: {
    padding: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: palette.onBrandFill,
    backgroundColor: palette.onBrandFaint,
  },
  wideHeader: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.md,
  },
}));
