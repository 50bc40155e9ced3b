import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FormStatus } from '@/api/types';
import { RecordList } from '@/components/composite/RecordList';
import { EmptyPlaceholder } from '@/components/feedback/EmptyPlaceholder';
import { Screen } from '@/components/layout/Screen';
import { Chip, ChipBar } from '@/components/ui/Chip';
import { FirstSyncPlaceholder } from '@/features/sync/components/FirstSyncPlaceholder';
import { SyncBanner } from '@/features/sync/components/SyncBanner';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps, TabParamList } from '@/navigation/types';
import { filterByStatus, type StudentForm } from '@/offline/forms';
import { useStudentData } from '@/providers/studentDataContext';

import { FormRow } from '../components/FormRow';
import { useNewFormAction } from '../hooks/useFormNavigation';
import { useCatalog, useForms } from '../hooks/useLogbook';

const STATUSES: FormStatus[] = ['draft', 'queued', 'pending', 'rejected', 'approved'];

function groupByCareDate(forms: StudentForm[]): [string, StudentForm[]][] {
  const formsByDate = new Map<string, StudentForm[]>();
  for (const form of forms) {
    formsByDate.set(form.careDate, [...(formsByDate.get(form.careDate) ?? []), form]);
  }
  return [...formsByDate];
}

function FormListPlaceholder({ isFiltered }: { isFiltered: boolean }): ReactElement {
  const { t } = useTranslation();
  const newFormAction = useNewFormAction();
  if (!useCatalog()) return <FirstSyncPlaceholder />;
  if (isFiltered) return <EmptyPlaceholder icon="filter-outline" title={t('forms.noMatch')} />;
  return (
    <EmptyPlaceholder
      icon="document-text-outline"
      title={t('forms.empty.title')}
      message={t(newFormAction ? 'forms.empty.message' : 'forms.notRunning')}
      action={newFormAction}
    />
  );
}

export function FormListScreen({ route }: ScreenProps<'Forms'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<TabParamList, 'Forms'>>();
  const formatter = useFormatter();
  const { syncEngine } = useStudentData();
  const forms = useForms();
  const newFormAction = useNewFormAction();
  const selectedStatus = route.params?.status;
  const today = formatter.getToday();
  const filters = STATUSES.map((status) => ({
    status,
    count: filterByStatus(forms, status).length,
  })).filter(({ status, count }) => count > 0 || status === selectedStatus);
  const shownForms = selectedStatus ? filterByStatus(forms, selectedStatus) : forms;
  const sections = groupByCareDate(shownForms).map(([date, items]) => ({
    title: date === today ? t('common.today') : formatter.formatWeekday(date),
    items,
  }));

  return (
    <Screen
      title={t('forms.title')}
      subtitle={forms.length > 0 ? t('forms.count', { count: forms.length }) : null}
      primaryAction={forms.length > 0 ? newFormAction : undefined}
    >
      <RecordList
        sections={sections}
        getKey={(form) => form.id}
        renderRow={(form) => <FormRow form={form} />}
        onRefresh={() => syncEngine.synchronize()}
        placeholder={<FormListPlaceholder isFiltered={forms.length > 0} />}
        header={
          forms.length > 0 && (
            <>
              <SyncBanner />
              <ChipBar>
                <Chip
                  label={t('common.all')}
                  isSelected={!selectedStatus}
                  onPress={() => navigation.setParams({ status: undefined })}
                />
                {filters.map(({ status, count }) => (
                  <Chip
                    key={status}
                    label={t(`forms.filters.${status}`)}
                    count={count}
                    isSelected={status === selectedStatus}
                    onPress={() => navigation.setParams({ status })}
                  />
                ))}
              </ChipBar>
            </>
          )
        }
      />
    </Screen>
  );
}
