import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/ApiError';
import { Banner } from '@/components/feedback/Banner';
import { useConfirmation } from '@/components/feedback/Confirmation';
import { useSnackbar } from '@/components/feedback/Snackbar';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/Stack';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useStudentData } from '@/providers/studentDataContext';

interface RefusalNoticeProps {
  reportId: string;
  refusal: Pick<ApiError, 'code' | 'details'>;
}

/** Says why the server refused a report, and offers to delete or to correct it. */
export function RefusalNotice({ reportId, refusal }: RefusalNoticeProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { problemReports } = useStudentData();
  const describeError = useErrorMessage();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();

  async function deleteReport(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('help.form.deleteTitle'),
      message: t('help.form.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await problemReports
      .deleteDraft(reportId)
      .catch(() => showSnackbar(t('errors.unknown'), 'error'));
  }

  return (
    <>
      <Banner
        tone="danger"
        title={describeError(new ApiError(refusal.code, null, refusal.details))}
      />
      <ButtonRow>
        <Button
          variant="dangerOutline"
          label={t('help.form.delete')}
          onPress={() => void deleteReport()}
        />
        <Button
          shouldGrow
          variant="outline"
          label={t('common.edit')}
          onPress={() => navigation.navigate('ProblemReportForm', { draftId: reportId })}
        />
      </ButtonRow>
    </>
  );
}
