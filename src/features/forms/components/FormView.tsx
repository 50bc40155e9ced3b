import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/composite/ListRow';
import { SectionHeading } from '@/components/composite/SectionHeading';
import { StatusPill } from '@/components/composite/StatusPill';
import { Banner } from '@/components/feedback/Banner';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { joinGoalTitles } from '@/domain/goals';
import { joinDetails } from '@/domain/text';
import { AnswerList } from '@/features/fields/components/AnswerList';
import { useFormatter } from '@/hooks/useFormatter';
import type { StudentForm } from '@/offline/forms';
import { useStudentData } from '@/providers/studentDataContext';

import { useDeleteDraft } from '../hooks/useDeleteDraft';
import { usePlacement, useStudentForm } from '../hooks/useLogbook';
import { FormNotice } from './FormNotice';
import { HistoryCard } from './HistoryCard';
import { MissingForm } from './MissingForm';

function FormAction({ form }: { form: StudentForm }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteDraft = useDeleteDraft(form.id);
  const placement = usePlacement(form.enrollmentId);
  if (form.hasConflict) {
    const label = t('forms.delete.action');
    return <Button variant="dangerOutline" label={label} onPress={() => void deleteDraft()} />;
  }
  if (form.status === 'rejected' && !placement?.acceptsUploads) {
    return <Banner tone="neutral" icon="lock-closed" title={t('errors.upload_period_ended')} />;
  }
  return (
    <Button
      icon="create-outline"
      label={t(form.serverCopy ? 'forms.editAndResubmit' : 'common.edit')}
      onPress={() => navigation.navigate('FormEditor', { formId: form.id })}
    />
  );
}

/** A student's form, read-only. */
export function FormView({ formId }: { formId: string }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { syncEngine } = useStudentData();
  const form = useStudentForm(formId);
  const placement = usePlacement(form?.enrollmentId);
  if (!form) return <MissingForm />;

  const { template, localCopy, serverCopy, status } = form;
  const goalTitles = joinGoalTitles(
    (placement?.goals ?? []).filter(
      ({ id }) => !localCopy && status !== 'rejected' && serverCopy?.goal_ids.includes(id),
    ),
  );
  return (
    <Screen
      title={template.title}
      subtitle={
        placement &&
        joinDetails(
          placement.internship.code,
          placement.internship.site_name,
          placement.internship.unit,
        )
      }
      footer={(status === 'draft' || status === 'rejected') && <FormAction form={form} />}
    >
      <ScrollBody onRefresh={() => syncEngine.synchronize()}>
        <RowCard>
          <ListRow
            leading={<IconTile name={template.icon} />}
            title={formatter.formatDate(form.careDate)}
            subtitle={joinDetails(
              goalTitles && t('editor.countsToward', { titles: goalTitles }),
              serverCopy?.is_late && t('forms.late'),
            )}
            trailing={<StatusPill status={status} />}
          />
        </RowCard>
        <FormNotice localCopy={localCopy} serverCopy={serverCopy} />
        <AnswerList
          fields={template.fields}
          values={form.values}
          redactedKeys={serverCopy?.redacted_keys}
        />
        {form.hasConflict && serverCopy && (
          <>
            <SectionHeading title={t('forms.sentVersion')} />
            <AnswerList fields={template.fields} values={serverCopy.values} />
          </>
        )}
        {serverCopy && (
          <>
            <SectionHeading title={t('forms.history.title')} />
            <HistoryCard history={serverCopy.history} />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
