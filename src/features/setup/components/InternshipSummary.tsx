import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListRow } from '@/components/composite/ListRow';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme';

import type { InternshipSetup } from '../hooks/useSetup';
import { getInternshipPhase } from '../phases';
import { CloseInternshipSheet } from './CloseInternshipSheet';
import { InternshipPhasePill } from './InternshipPhasePill';

/** The dates and the phase, with the actions that end a term and start the next. */
export function InternshipSummary({ setup }: { setup: InternshipSetup }): ReactElement {
  const { internship, activeEnrollmentCount } = setup;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const [isClosing, setIsClosing] = useState(false);
  const today = formatter.getToday();
  return (
    <>
      <RowCard>
        <ListRow
          title={formatter.formatDateRange(internship.start_date, internship.end_date)}
          subtitle={t('setup.internship.lateUploads', {
            date: formatter.formatShortDate(internship.late_upload_until),
          })}
          trailing={<InternshipPhasePill phase={getInternshipPhase(internship, today)} />}
        />
        <Row shouldWrap justify="space-between" gap="none" style={styles.actions}>
          <Button
            variant="link"
            label={t('setup.internship.titles.copy')}
            onPress={() =>
              navigation.navigate('InternshipForm', { mode: 'copy', internshipId: internship.id })
            }
          />
          {today >= internship.start_date && activeEnrollmentCount > 0 && (
            <Button
              variant="link"
              label={t('setup.close.action')}
              onPress={() => setIsClosing(true)}
            />
          )}
        </Row>
      </RowCard>
      {isClosing && <CloseInternshipSheet setup={setup} onClose={() => setIsClosing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ actions: { paddingHorizontal: spacing.md } });
