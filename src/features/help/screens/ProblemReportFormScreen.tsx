import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ControlledChipField, ControlledTextField } from '@/components/composite/controlledFields';
import { FormScreen } from '@/components/layout/FormScreen';
import { Card } from '@/components/ui/Card';
import type { ScreenProps } from '@/navigation/types';
import type { LocalProblemReport } from '@/offline/ProblemReportQueue';
import { useServices } from '@/providers/servicesContext';
import { useStudentData } from '@/providers/studentDataContext';

import { ScreenshotPicker } from '../components/ScreenshotPicker';
import { MAX_PROBLEM_TEXT_LENGTH, type ProblemCategory } from '../types';

const PROBLEM_CATEGORIES: ProblemCategory[] = ['app_error', 'form_content', 'placement', 'other'];

type ReportValues = Pick<LocalProblemReport, 'category' | 'text' | 'screenshotBase64'>;

export function ProblemReportFormScreen({ route }: ScreenProps<'ProblemReportForm'>): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { problemReports, syncEngine } = useStudentData();
  const [draft] = useState(() =>
    problemReports.listByStatus('draft').find(({ id }) => id === route.params?.draftId),
  );
  const [id] = useState(() => draft?.id ?? randomUUID());
  const form = useForm<ReportValues>({
    defaultValues: {
      category: draft?.category,
      text: draft?.text ?? '',
      screenshotBase64: draft?.screenshotBase64 ?? null,
    },
  });

  async function queueReport(values: ReportValues): Promise<void> {
    await problemReports.enqueue({ ...values, id, createdAt: clock.getTime().toISOString() });
    void syncEngine.synchronize();
  }

  return (
    <FormScreen
      title={t('help.report')}
      subtitle={t('help.form.audience')}
      submitLabel={t('help.form.send')}
      successMessage={t('help.form.saved')}
      form={form}
      save={queueReport}
    >
      <Card>
        <ControlledChipField
          control={form.control}
          name="category"
          rules={{ required: t('validation.choose') }}
          label={t('help.form.category')}
          options={PROBLEM_CATEGORIES.map((value) => ({
            value,
            label: t(`help.categories.${value}`),
          }))}
        />
        <ControlledTextField
          control={form.control}
          name="text"
          rules={{ validate: (text) => Boolean(text?.trim()) || t('help.form.textRequired') }}
          label={t('help.form.text')}
          hint={t('help.form.textHint')}
          multiline
          maxLength={MAX_PROBLEM_TEXT_LENGTH}
        />
      </Card>
      <Controller
        control={form.control}
        name="screenshotBase64"
        render={({ field }) => <ScreenshotPicker base64={field.value} onChange={field.onChange} />}
      />
    </FormScreen>
  );
}
