import type { TFunction } from 'i18next';

import type { UnsentCounts } from '@/offline/StudentData';

/** Returns a text such as `2 forms, 1 problem report`, which is empty when both counts are 0. */
export function formatUnsentCounts(t: TFunction, { formCount, reportCount }: UnsentCounts): string {
  const items = [
    formCount > 0 && t('sync.unsent.forms', { count: formCount }),
    reportCount > 0 && t('sync.unsent.reports', { count: reportCount }),
  ];
  return items.filter(Boolean).join(', ');
}

/** Returns null when everything has been sent. */
export function describeUnsentWork(t: TFunction, counts: UnsentCounts): string | null {
  const items = formatUnsentCounts(t, counts);
  return items ? t('sync.unsent.message', { items }) : null;
}
