import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/composite/ListRow';
import { RecordList } from '@/components/composite/RecordList';
import { EmptyPlaceholder } from '@/components/feedback/EmptyPlaceholder';
import { Screen } from '@/components/layout/Screen';
import { IconTile } from '@/components/ui/Icon';
import { joinGoalTitles } from '@/domain/goals';
import { joinDetails } from '@/domain/text';
import { FirstSyncPlaceholder } from '@/features/sync/components/FirstSyncPlaceholder';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigation/types';
import { useStudentData } from '@/providers/studentDataContext';

import { useCatalog, usePlacements } from '../hooks/useLogbook';

export function TemplatePickerScreen({ navigation }: ScreenProps<'TemplatePicker'>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { syncEngine } = useStudentData();
  const catalog = useCatalog();
  const placements = usePlacements().filter(({ phase }) => phase === 'running');
  const sections = placements.map(({ internship, enrollment, templates, goals }) => ({
    title: joinDetails(internship.code, internship.site_name, internship.unit),
    items: formatter
      .sortByText(templates, ({ title }) => title)
      .map((template) => ({
        template,
        enrollmentId: enrollment.id,
        goals: goals.filter(({ id }) => template.goal_rules.some((rule) => rule.goal_id === id)),
      })),
  }));

  return (
    <Screen title={t('forms.new')} subtitle={t('forms.pickTemplate')}>
      <RecordList
        sections={sections}
        getKey={({ template }) => template.id}
        onRefresh={() => syncEngine.synchronize()}
        renderRow={({ template, enrollmentId, goals }) => (
          <ListRow
            leading={<IconTile name={template.icon} />}
            title={template.title}
            subtitle={joinGoalTitles(goals)}
            onPress={() =>
              navigation.replace('FormEditor', {
                formId: randomUUID(),
                enrollmentId,
                templateId: template.id,
              })
            }
          />
        )}
        placeholder={
          catalog ? (
            <EmptyPlaceholder
              icon="documents-outline"
              title={t('forms.noTemplates.title')}
              message={t(placements.length > 0 ? 'forms.noTemplates.message' : 'forms.notRunning')}
            />
          ) : (
            <FirstSyncPlaceholder />
          )
        }
      />
    </Screen>
  );
}
