import { useStore } from 'zustand';

import { useCatalog } from '@/features/forms/hooks/useLogbook';
import type { LocalProblemReport } from '@/offline/ProblemReportQueue';
import { useStudentData } from '@/providers/studentDataContext';

import type { ProblemStatus } from '../types';

export interface OwnReport extends Omit<LocalProblemReport, 'status' | 'screenshotBase64'> {
  status: LocalProblemReport['status'] | ProblemStatus;
  reply?: string | null;
}

/** Lists the reports that only this device has, then those of the snapshot, newest first. */
export function useOwnReports(): OwnReport[] {
  const { reports } = useStore(useStudentData().problemReports.state);
  const serverReports = useCatalog()?.problem_reports ?? [];
  const serverIds = new Set(serverReports.map(({ id }) => id));
  return [
    ...[...reports.values()].filter(({ id }) => !serverIds.has(id)).reverse(),
    ...serverReports.map((report) => ({ ...report, createdAt: report.created_at })),
  ];
}
