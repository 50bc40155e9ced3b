import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyPlaceholder } from '@/components/feedback/EmptyPlaceholder';

export function NoMatchPlaceholder({ onClear }: { onClear: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyPlaceholder
      icon="search-outline"
      title={t('review.noMatch')}
      action={{ label: t('review.filters.clear'), variant: 'outline', onPress: onClear }}
    />
  );
}
