import type { TFunction } from 'i18next';

import type { UnsentCounts } from '@/offline/StudentData';

/** Returns null when everything has been sent. */
export function describeUnsentWork(t: TFunction, counts: UnsentCounts): string | null {
  const { formCount, reportCount } = counts;
  const items = [
    formCount > 0 && t('sync.unsent.forms', { count: formCount }),
    reportCount > 0 && t('sync.unsent.reports', { count: reportCount }),
  ].filter(Boolean);
  return items.length > 0 ? t('sync.unsent.message', { items: items.join(', ') }) : null;
}
