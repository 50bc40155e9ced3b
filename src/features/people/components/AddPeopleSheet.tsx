import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/composite/ListRow';
import { RowCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import type { TabParamList } from '@/navigation/types';

const CHOICES = [
  { name: 'file', icon: 'document-attach', routeName: 'RosterImport' },
  { name: 'student', icon: 'school', routeName: 'StudentForm' },
  { name: 'staff', icon: 'medkit', routeName: 'StaffForm' },
] as const;

export function AddPeopleSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tabNavigation = useNavigation<NavigationProp<TabParamList, 'People'>>();
  return (
    <Sheet title={t('people.add.title')} isOpen onClose={onClose}>
      <RowCard>
        {CHOICES.map(({ name, icon, routeName }) => (
          <ListRow
            key={name}
            leading={<IconTile name={icon} />}
            title={t(`people.add.${name}`)}
            subtitle={t(`people.add.hints.${name}`)}
            onPress={() => {
              onClose();
              // The list that the form returns to then shows the new person.
              if (name === 'staff')
                tabNavigation.setParams({ filter: 'staff', internshipId: undefined });
              navigation.navigate(routeName);
            }}
          />
        ))}
      </RowCard>
    </Sheet>
  );
}
