import { StackActions, useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/composite/ListRow';
import { Avatar } from '@/components/ui/Avatar';
import { RowCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { joinDetails } from '@/domain/text';

import type { Person } from '../directory';

/** `children` are the rows that depend on the person's role. */
export function PersonCard({
  person,
  children,
}: PropsWithChildren<{ person: Person }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowCard>
      <ListRow
        leading={<Avatar name={person.full_name} />}
        title={person.email}
        subtitle={joinDetails(
          person.student_number,
          person.graduation_year !== null &&
            t('people.graduatesIn', { year: person.graduation_year }),
        )}
      />
      {children}
      <ListRow
        leading={<IconTile name="time" />}
        title={t('audit.title')}
        onPress={() => navigation.dispatch(StackActions.push('AuditLog', { actorId: person.id }))}
      />
    </RowCard>
  );
}
