import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme';

interface CountProps {
  count: number;
  targetCount: number;
}

interface CountProgressRowProps extends CountProps, PropsWithChildren {
  title: string;
  pendingCount: number;
  isMet: boolean;
  details: string;
  pill: ReactNode;
}

export function CountOfTarget({ count, targetCount }: CountProps): ReactElement {
  const formatter = useFormatter();
  return (
    <Text variant="strong" style={styles.count}>
      {formatter.formatNumber(count)}
      <Text
        variant="caption"
        color="textSecondary"
      >{` / ${formatter.formatNumber(targetCount)}`}</Text>
    </Text>
  );
}

/** A goal or a requirement: its count, a bar, and a line of details. */
export function CountProgressRow(props: CountProgressRowProps): ReactElement {
  const { title, count, targetCount, pendingCount, isMet, details, pill, children } = props;
  return (
    <Column gap="sm" style={styles.row}>
      <Row justify="space-between" align="flex-start">
        <Text variant="strong">{title}</Text>
        <CountOfTarget count={count} targetCount={targetCount} />
      </Row>
      <ProgressBar {...{ count, pendingCount, targetCount, isMet }} />
      <Row justify="space-between" gap="xs" shouldWrap>
        <Text variant="caption" color="textSecondary" style={styles.details}>
          {details}
        </Text>
        {pill}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
  count: { flexShrink: 0 },
  details: { flexGrow: 1, flexBasis: 110 },
});
