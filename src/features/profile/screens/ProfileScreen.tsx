import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/composite/ListRow';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card, RowCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { joinDetails } from '@/domain/text';
import { useSession } from '@/providers/sessionContext';

import { LanguageSelector } from '../components/LanguageSelector';
import { useDigestPreference } from '../hooks/useDigestPreference';
import { useSignOut } from '../hooks/useSignOut';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { profile } = useSession();
  const signOut = useSignOut();
  const digestPreference = useDigestPreference();
  return (
    <Screen title={t('profile.title')}>
      <ScrollBody>
        <RowCard>
          <ListRow
            leading={<Avatar name={profile.full_name} />}
            title={profile.full_name}
            subtitle={joinDetails(t(`common.roles.${profile.role}`), profile.student_number)}
          />
          <ListRow
            leading={<IconTile name="mail" />}
            title={profile.email}
            subtitle={t('common.email')}
          />
          <ListRow
            leading={<IconTile name="school" />}
            title={profile.department.name}
            subtitle={t('profile.department')}
          />
        </RowCard>
        <Card title={t('profile.language')}>
          <LanguageSelector />
        </Card>
        <Card>
          <SwitchRow
            label={t('profile.digest')}
            hint={t('profile.digestHint')}
            {...digestPreference}
          />
        </Card>
        <Button
          variant="dangerOutline"
          icon="log-out-outline"
          label={t('profile.signOut')}
          onPress={() => void signOut()}
        />
      </ScrollBody>
    </Screen>
  );
}
