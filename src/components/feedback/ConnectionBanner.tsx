import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsConnected } from '@/hooks/useIsConnected';
import { useSession } from '@/providers/sessionContext';
import { spacing, useIsWideLayout } from '@/theme';

import { Banner } from './Banner';

/** Tells staff that the data may be stale. A student's screens work offline and need no warning. */
export function ConnectionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { profile } = useSession();
  const isWide = useIsWideLayout();
  if (useIsConnected() || profile.role === 'student') return null;
  return (
    <View style={isWide ? styles.wide : styles.phone}>
      <Banner
        tone="neutral"
        icon="cloud-offline-outline"
        title={t('common.offline.title')}
        message={t('common.offline.message')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  phone: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  wide: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
