import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { defineStyles, radii, spacing } from '@/theme';

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <RowCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} style={styles.row}>
            <View style={[styles.block, styles.icon]} />
            <Column gap="sm" shouldFill>
              <View style={[styles.block, styles.title]} />
              <View style={[styles.block, styles.subtitle]} />
            </Column>
          </Row>
        ))}
      </RowCard>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  block: { borderRadius: radii.icon, backgroundColor: palette.track },
  icon: { width: 40, height: 40 },
  title: { width: '55%', height: 14 },
  subtitle: { width: '35%', height: 10 },
}));
