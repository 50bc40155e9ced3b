import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useConfirmation } from '@/components/feedback/Confirmation';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { describeInternship } from '@/features/setup/internshipText';
import { isInternshipOpen } from '@/features/setup/phases';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme';

import { describeConsultant } from '../consultantText';
import type { PersonEnrollment } from '../directory';
import { useEnrollmentStatusUpdate } from '../hooks/usePeopleMutations';
import { AssignmentSheet } from './AssignmentSheet';

const APPEARANCE_BY_STATUS = {
  active: { tone: 'info', icon: 'play' },
  completed: { tone: 'success', icon: 'checkmark-circle' },
  withdrawn: { tone: 'neutral', icon: 'remove-circle' },
} as const;

export function EnrollmentCard({ enrollment }: { enrollment: PersonEnrollment }): ReactElement {
  const { internship, status, consultant_name: consultantName } = enrollment;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const requestConfirmation = useConfirmation();
  const update = useEnrollmentStatusUpdate(enrollment.id);
  const [isAssigning, setIsAssigning] = useState(false);
  const closeSheet = (): void => setIsAssigning(false);
  // A completed enrollment accepts late uploads already, so only an open internship needs it active.
  const canChangeStatus =
    status !== 'completed' || (internship && isInternshipOpen(internship, formatter.getToday()));

  async function withdrawEnrollment(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('people.withdraw.title', { code: internship?.code }),
      message: t('people.withdraw.message'),
      confirmLabel: t('people.withdraw.action'),
      isDestructive: true,
    });
    if (isConfirmed) update.mutate('withdrawn');
  }

  return (
    <Card>
      <Row align="flex-start">
        <Column gap="none" shouldFill>
          <Text variant="strong">{internship && describeInternship(internship)}</Text>
          <Text variant="caption" color="textSecondary">
            {internship && formatter.formatDateRange(internship.start_date, internship.end_date)}
          </Text>
          <Text variant="caption" tone={enrollment.hasActiveConsultant ? undefined : 'warning'}>
            {consultantName
              ? t('home.consultant', { name: describeConsultant(t, enrollment) })
              : t('people.noConsultant')}
          </Text>
        </Column>
        <Pill label={t(`people.enrollmentStatus.${status}`)} {...APPEARANCE_BY_STATUS[status]} />
      </Row>
      <Row shouldWrap justify="space-between" gap="none" style={styles.actions}>
        <Button
          variant="link"
          label={t(consultantName ? 'people.assign.change' : 'people.assign.action')}
          onPress={() => setIsAssigning(true)}
        />
        {canChangeStatus && (
          <Button
            variant="link"
            label={t(status === 'active' ? 'people.withdraw.action' : 'people.withdraw.undo')}
            isLoading={update.isPending}
            onPress={status === 'active' ? withdrawEnrollment : () => update.mutate('active')}
          />
        )}
      </Row>
      {isAssigning && (
        <AssignmentSheet enrollments={[enrollment]} onAssigned={closeSheet} onClose={closeSheet} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { marginHorizontal: -spacing.xs, marginVertical: -spacing.md },
});
