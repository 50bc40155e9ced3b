import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyPlaceholder } from '@/components/feedback/EmptyPlaceholder';
import { QueryBoundary } from '@/components/feedback/QueryBoundary';
import { Screen } from '@/components/layout/Screen';
import type { HeaderAction } from '@/components/layout/ScreenHeader';
import { Chip, ChipBar } from '@/components/ui/Chip';
import type { ScreenProps } from '@/navigation/types';

import { CourseList } from '../components/CourseList';
import { InternshipList } from '../components/InternshipList';
import { useSetupOverview } from '../hooks/useSetup';

const LIST_NAMES = ['internships', 'courses'] as const;

export function SetupScreen({ navigation }: ScreenProps<'Setup'>): ReactElement {
  const { t } = useTranslation();
  const query = useSetupOverview();
  const [listName, setListName] = useState<(typeof LIST_NAMES)[number]>('internships');
  const List = listName === 'courses' ? CourseList : InternshipList;
  const addAction: HeaderAction = {
    icon: 'add',
    label: t(`setup.lists.${listName}.add`),
    onPress: () => navigation.navigate(listName === 'courses' ? 'CourseForm' : 'InternshipForm'),
  };
  return (
    <Screen
      title={t('setup.title')}
      subtitle={t('setup.subtitle')}
      primaryAction={query.data?.[listName].length ? addAction : undefined}
      isFullWidth
    >
      <QueryBoundary query={query}>
        {(overview) => (
          <List
            overview={overview}
            onRefresh={query.refetch}
            header={
              <ChipBar>
                {LIST_NAMES.map((name) => (
                  <Chip
                    key={name}
                    label={t(`setup.lists.${name}.title`)}
                    isSelected={name === listName}
                    onPress={() => setListName(name)}
                  />
                ))}
                <Chip
                  role="button"
                  icon="school-outline"
                  label={t('setup.requirements')}
                  onPress={() => navigation.navigate('Requirements')}
                />
              </ChipBar>
            }
            placeholder={
              <EmptyPlaceholder
                icon={listName === 'courses' ? 'book-outline' : 'business-outline'}
                title={t(`setup.lists.${listName}.empty`)}
                message={t(`setup.lists.${listName}.emptyMessage`)}
                action={addAction}
              />
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
