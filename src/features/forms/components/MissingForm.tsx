import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyPlaceholder } from '@/components/feedback/EmptyPlaceholder';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { FirstSyncPlaceholder } from '@/features/sync/components/FirstSyncPlaceholder';

import { useCatalog } from '../hooks/useLogbook';

export function MissingForm(): ReactElement {
  const { t } = useTranslation();
  const catalog = useCatalog();
  return (
    <Screen title={t('forms.title')}>
      <ScrollBody>
        {catalog ? (
          <EmptyPlaceholder
            icon="document-outline"
            title={t('forms.missing.title')}
            message={t('forms.missing.message')}
          />
        ) : (
          <FirstSyncPlaceholder />
        )}
      </ScrollBody>
    </Screen>
  );
}
