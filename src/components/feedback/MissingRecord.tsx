import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollBody } from '@/components/layout/ScrollBody';

import { EmptyPlaceholder } from './EmptyPlaceholder';

/** The body of a screen whose id matches no row that the user can read. */
export function MissingRecord(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      <EmptyPlaceholder
        icon="lock-closed-outline"
        title={t('common.accessDenied')}
        message={t('errors.forbidden')}
      />
    </ScrollBody>
  );
}
