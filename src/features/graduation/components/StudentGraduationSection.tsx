import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/composite/ListRow';
import { SectionHeading } from '@/components/composite/SectionHeading';
import { Banner } from '@/components/feedback/Banner';
import { useConfirmation } from '@/components/feedback/Confirmation';
import { QueryPlaceholder } from '@/components/feedback/QueryBoundary';
import { ColumnPair } from '@/components/layout/ColumnPair';
import { RowCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Stack';
import { useFormatter } from '@/hooks/useFormatter';
import { useSession } from '@/providers/sessionContext';

import { usePriorCreditDeletion, useStudentGraduation } from '../hooks/useStudentGraduation';
import { LogbookCard } from './LogbookCard';
import { PriorCreditSheet } from './PriorCreditSheet';
import { RequirementTotals } from './RequirementTotals';
import type { PriorCredit } from '../types';

interface StudentGraduationSectionProps {
  studentId: string;
  studentName: string;
}

function PriorCreditRow(props: { credit: PriorCredit; canDelete: boolean }): ReactElement {
  const { credit, canDelete } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const requestConfirmation = useConfirmation();
  const deletion = usePriorCreditDeletion();
  const title = `${credit.requirement_title} +${credit.credit_count}`;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('priorCredit.delete.title'),
      message: t('priorCredit.delete.message', { replace: credit }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(credit.id);
  }

  return (
    <ListRow
      title={title}
      subtitle={`${credit.note}\n${formatter.formatDate(formatter.getDateOf(credit.created_at))}`}
      trailing={
        canDelete && (
          <IconButton
            icon="trash-outline"
            label={t('priorCredit.delete.label', { title })}
            isDisabled={deletion.isPending}
            onPress={() => void confirmDeletion()}
          />
        )
      }
    />
  );
}

/** A student's totals, for staff. A head also edits prior credit and downloads the logbook. */
export function StudentGraduationSection(props: StudentGraduationSectionProps): ReactElement {
  const { t } = useTranslation();
  const isHead = useSession().profile.role === 'head';
  const query = useStudentGraduation(props.studentId);
  const [isAdding, setIsAdding] = useState(false);
  if (!query.data) return <QueryPlaceholder query={query} />;

  const { requirements, priorCredits } = query.data;
  const canAddCredit = isHead && requirements.length > 0;
  const addAction = { label: t('priorCredit.add'), onPress: () => setIsAdding(true) };
  const totals =
    requirements.length > 0 ? (
      <RequirementTotals requirements={requirements} />
    ) : (
      <Banner tone="neutral" icon="school-outline" title={t('requirements.empty.title')} />
    );
  const records = (
    <>
      {isHead && <LogbookCard {...props} />}
      {(canAddCredit || priorCredits.length > 0) && (
        <>
          <SectionHeading
            title={t('priorCredit.title')}
            action={canAddCredit ? addAction : undefined}
          />
          <RowCard>
            {priorCredits.length === 0 && (
              <ListRow title={t('priorCredit.empty')} subtitle={t('priorCredit.description')} />
            )}
            {priorCredits.map((credit) => (
              <PriorCreditRow key={credit.id} credit={credit} canDelete={isHead} />
            ))}
          </RowCard>
        </>
      )}
    </>
  );
  return (
    <Column>
      {isHead || priorCredits.length > 0 ? <ColumnPair first={totals} second={records} /> : totals}
      <PriorCreditSheet
        key={props.studentId}
        {...props}
        isOpen={isAdding}
        onClose={() => setIsAdding(false)}
      />
    </Column>
  );
}
