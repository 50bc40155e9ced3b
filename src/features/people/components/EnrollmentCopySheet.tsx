import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Internship } from '@/api/types';
import { Banner } from '@/components/feedback/Banner';
import { QueryBoundary } from '@/components/feedback/QueryBoundary';
import { useSnackbar } from '@/components/feedback/Snackbar';
import { Button } from '@/components/ui/Button';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { describeInternship } from '@/features/setup/internshipText';
import { useErrorMessage } from '@/hooks/useErrorMessage';

import { buildCopiedRosterRows, type Directory } from '../directory';
import { useDirectory } from '../hooks/useDirectory';
import { useRowEnrollment } from '../hooks/usePeopleMutations';

interface EnrollmentCopySheetProps {
  target: Internship;
  onClose: () => void;
}

function EnrollmentCopyForm(props: EnrollmentCopySheetProps & Directory): ReactElement {
  const { target, people, internships, onClose } = props;
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const describeError = useErrorMessage();
  const enrollment = useRowEnrollment();
  const sources = internships.filter(({ id }) => id !== target.id);
  const [sourceId, setSourceId] = useState((sources.length === 1 && sources[0]?.id) || null);
  const [shouldKeepConsultants, setShouldKeepConsultants] = useState(true);
  const rows = buildCopiedRosterRows(people, { sourceId, target, shouldKeepConsultants });

  function finishEnrollment(): void {
    showSnackbar(t('roster.done', { count: rows.length }));
    onClose();
  }

  return (
    <>
      <SelectField
        label={t('people.copy.source')}
        hint={t(sourceId && rows.length === 0 ? 'people.copy.nobody' : 'people.copy.hint')}
        options={sources.map((row) => ({ value: row.id, label: describeInternship(row) }))}
        value={sourceId}
        onChange={setSourceId}
      />
      <SwitchRow
        label={t('people.copy.keepConsultants')}
        value={shouldKeepConsultants}
        onChange={setShouldKeepConsultants}
      />
      {enrollment.error && <Banner tone="danger" title={describeError(enrollment.error)} />}
      <Button
        label={rows.length > 0 ? t('roster.confirm', { count: rows.length }) : t('people.enrol')}
        isLoading={enrollment.isPending}
        isDisabled={rows.length === 0}
        onPress={() => enrollment.mutate(rows, { onSuccess: finishEnrollment })}
      />
    </>
  );
}

/** Enrols the students of another internship in `target`. */
export function EnrollmentCopySheet(props: EnrollmentCopySheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('people.copy.title')}
      subtitle={describeInternship(props.target)}
      isOpen
      onClose={props.onClose}
    >
      <QueryBoundary query={useDirectory()}>
        {(directory) => <EnrollmentCopyForm {...props} {...directory} />}
      </QueryBoundary>
    </Sheet>
  );
}
