import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/composite/DateField';
import { Banner } from '@/components/feedback/Banner';
import { useSnackbar } from '@/components/feedback/Snackbar';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatter } from '@/hooks/useFormatter';

import { useInternshipClose, type InternshipSetup } from '../hooks/useSetup';

interface CloseInternshipSheetProps {
  setup: InternshipSetup;
  onClose: () => void;
}

export function CloseInternshipSheet({ setup, onClose }: CloseInternshipSheetProps): ReactElement {
  const { internship, activeEnrollmentCount } = setup;
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const describeError = useErrorMessage();
  const today = useFormatter().getToday();
  const closing = useInternshipClose(internship.id);
  const [deadline, setDeadline] = useState<string | null>(internship.late_upload_until);
  const isEarly = today < internship.end_date;
  const isDeadlineValid = deadline !== null && deadline >= (isEarly ? today : internship.end_date);

  function finishClosing(): void {
    showSnackbar(t('setup.close.done'));
    onClose();
  }

  return (
    <Sheet title={t('setup.close.title', { code: internship.code })} isOpen onClose={onClose}>
      <Text color="textSecondary">
        {t('setup.close.message', { count: activeEnrollmentCount })}
      </Text>
      {isEarly && <Banner tone="warning" icon="calendar" title={t('setup.close.endsToday')} />}
      <DateField
        label={t('setup.internship.lateUploadUntil')}
        hint={t('setup.close.deadlineHint')}
        error={isDeadlineValid ? null : t('setup.internship.lateBeforeEnd')}
        value={deadline}
        onChange={setDeadline}
      />
      {closing.error && <Banner tone="danger" title={describeError(closing.error)} />}
      <Button
        variant="danger"
        label={t('setup.close.action')}
        isLoading={closing.isPending}
        isDisabled={!isDeadlineValid}
        onPress={() =>
          closing.mutate({ late_upload_until: deadline }, { onSuccess: finishClosing })
        }
      />
    </Sheet>
  );
}
