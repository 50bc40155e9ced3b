import { useTranslation } from 'react-i18next';

import type { HeaderAction } from '@/components/layout/ScreenHeader';
import { joinDetails } from '@/domain/text';

import { useReportExport } from './useReports';

/** The header button that exports one row per student, of `internship` or of every internship. */
export function useStudentExportAction(internship?: { id: string; code: string }): HeaderAction {
  const { t } = useTranslation();
  const { exportCsv, isExporting } = useReportExport('students', { internship_id: internship?.id });
  return {
    icon: 'download-outline',
    label: t('reports.export'),
    isLoading: isExporting,
    onPress: () => exportCsv(joinDetails(internship?.code, t('students.title'))),
  };
}
