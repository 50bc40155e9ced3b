import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/composite/ListRow';
import { IconTile } from '@/components/ui/Icon';

import { useGraduationSummary } from '../hooks/useShortStudentCount';

export function ShortStudentsRow(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useGraduationSummary();
  if (!summary) return null;
  const { graduation_year: year, short_student_count: count } = summary;
  return (
    <ListRow
      leading={<IconTile name="school" tone={count > 0 ? 'warning' : 'success'} />}
      title={t('graduation.shortStudents', { count })}
      subtitle={year ? t('graduation.classOf', { year }) : t('graduation.allStudents')}
      onPress={() => navigation.navigate('GraduationReport')}
    />
  );
}
