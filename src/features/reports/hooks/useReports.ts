import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { getFilterOptions, listReportRows, type Reports } from '@/api/reports';
import type { Schemas } from '@/api/types';
import { useFileExport } from '@/hooks/useFileExport';
import { useSession } from '@/providers/sessionContext';

export type ReportRow<Name extends keyof Reports> = Reports[Name]['row'];
export type PeriodQuery = Reports['internships']['query'];

export interface Report<Row> {
  query: UseQueryResult<Row[]>;
  /** Exports the same rows. `title` names the file. */
  exportCsv: (title: string) => void;
  isExporting: boolean;
}

export function useReport<Name extends keyof Reports>(
  name: Name,
  parameters: Reports[Name]['query'],
): Report<ReportRow<Name>> {
  const { api } = useSession();
  const { exportFile, isExporting } = useFileExport();
  return {
    query: useQuery({
      queryKey: ['report', name, parameters],
      queryFn: () => listReportRows(api, name, parameters),
      // A hidden tab stays mounted. Its reports are refetched when it is shown, not on every change.
      subscribed: useIsFocused(),
    }),
    exportCsv: (title) =>
      exportFile({
        path: `/reports/${name}`,
        query: { ...parameters, format: 'csv' },
        title,
        extension: 'csv',
      }),
    isExporting,
  };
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
