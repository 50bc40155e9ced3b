import type { TFunction } from 'i18next';

import type { UnsentCounts } from '@/offline/StudentData';

type WorkCounts = Partial<UnsentCounts & { decisionCount: number }>;

/** Returns a text such as `2 forms, 1 problem report`, which is empty when every count is 0. */
export function formatUnsentCounts(t: TFunction, counts: WorkCounts): string {
  const { formCount = 0, reportCount = 0, decisionCount = 0 } = counts;
  const items = [
    formCount > 0 && t('sync.unsent.forms', { count: formCount }),
    reportCount > 0 && t('sync.unsent.reports', { count: reportCount }),
    decisionCount > 0 && t('sync.unsent.decisions', { count: decisionCount }),
  ];
  return items.filter(Boolean).join(', ');
}

/** Returns null when everything has been sent. */
export function describeUnsentWork(t: TFunction, counts: WorkCounts): string | null {
  const items = formatUnsentCounts(t, counts);
  return items ? t('sync.unsent.message', { items }) : null;
}
