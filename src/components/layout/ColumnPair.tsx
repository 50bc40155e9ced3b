import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Stack';
import { useIsWideLayout } from '@/theme';

interface ColumnPairProps {
  first: ReactNode;
  second: ReactNode;
}

/**
 * Two columns side by side on a wide screen, and one above the other on a phone. Both layouts have
 * the same tree, so the children keep their state when a tablet rotates.
 */
export function ColumnPair({ first, second }: ColumnPairProps): ReactElement {
  const isWide = useIsWideLayout();
  return (
    <Column gap={isWide ? 'lg' : 'md'} style={isWide && styles.wide}>
      <Column shouldFill={isWide}>{first}</Column>
      <Column shouldFill={isWide}>{second}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({ wide: { flexDirection: 'row' } });
