import type { ReactElement, ReactNode } from 'react';

import { Column, Row } from '@/components/ui/Stack';
import { useIsWideLayout } from '@/theme';

interface ColumnPairProps {
  first: ReactNode;
  second: ReactNode;
}

/** Two columns side by side on a wide screen, and one above the other on a phone. */
export function ColumnPair({ first, second }: ColumnPairProps): ReactElement {
  if (!useIsWideLayout()) {
    return (
      <>
        {first}
        {second}
      </>
    );
  }
  return (
    <Row align="stretch" gap="lg">
      <Column shouldFill>{first}</Column>
      <Column shouldFill>{second}</Column>
    </Row>
  );
}
