import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { getFilterOptions, listReportRows, type Reports } from '@/api/reports';
import type { Schemas } from '@/api/types';
import { useFileExport } from '@/hooks/useFileExport';
import { useSession } from '@/providers/sessionContext';

export type ReportRow<Name extends keyof Reports> = Reports[Name]['row'];
export type PeriodQuery = Reports['internships']['query'];

interface ReportExport {
  /** `title` names the file. */
  exportCsv: (title: string) => void;
  isExporting: boolean;
}

export interface Report<Row> extends ReportExport {
  query: UseQueryResult<Row[]>;
}

export function useReportExport<Name extends keyof Reports>(
  name: Name,
  parameters: Reports[Name]['query'],
): ReportExport {
  const { exportFile, isExporting } = useFileExport();
  const query = { ...parameters, format: 'csv' };
  return {
    exportCsv: (title) => exportFile({ path: `/reports/${name}`, query, title, extension: 'csv' }),
    isExporting,
  };
}

export function useReport<Name extends keyof Reports>(
  name: Name,
  parameters: Reports[Name]['query'],
): Report<ReportRow<Name>> {
  const { api } = useSession();
  const query = useQuery({
    queryKey: ['report', name, parameters],
    queryFn: () => listReportRows(api, name, parameters),
    // A hidden tab stays mounted. Its reports are refetched when it is shown, not on every change.
    subscribed: useIsFocused(),
  });
  return { query, ...useReportExport(name, parameters) };
}

export function useFilterOptions(isEnabled = true): UseQueryResult<Schemas['FilterOptions']> {
  const { api } = useSession();
  return useQuery({
    queryKey: ['filterOptions'],
    queryFn: () => getFilterOptions(api),
    enabled: isEnabled,
  });
}

/** Returns a pull-to-refresh handler for a screen whose cards each have their own query. */
export function useRefreshAll(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries();
}
