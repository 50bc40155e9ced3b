import { useTranslation } from 'react-i18next';

import { getStudentPath, GRADUATION_REPORT_PATH } from '@/api/graduation';
import type { Language } from '@/api/types';
import { useFileExport } from '@/hooks/useFileExport';

export function useGraduationExport(): {
  exportReport: (graduationYear: number | null) => void;
  isExporting: boolean;
} {
  const { t } = useTranslation();
  const { exportFile, isExporting } = useFileExport();
  return {
    isExporting,
    exportReport: (graduationYear) =>
      exportFile({
        path: GRADUATION_REPORT_PATH,
        query: { graduation_year: graduationYear, format: 'csv' },
        title: `${t('graduation.title')} ${graduationYear ?? t('common.all')}`,
        extension: 'csv',
      }),
  };
}

export function useLogbookExport(
  studentId: string,
  studentName: string,
): { exportLogbook: (language: Language) => void; isExporting: boolean } {
  const { t } = useTranslation();
  const { exportFile, isExporting } = useFileExport();
  return {
    isExporting,
    exportLogbook: (language) =>
      exportFile({
        path: getStudentPath(studentId, 'logbook'),
        query: { language },
        title: `${t('graduation.logbook.title')} ${studentName} ${language}`,
        extension: 'pdf',
      }),
  };
}
