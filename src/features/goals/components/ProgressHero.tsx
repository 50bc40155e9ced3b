import type { ReactElement } from 'react';

import { ProgressRing } from '@/components/ui/ProgressRing';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

interface ProgressHeroProps {
  percent: number;
  title: string;
  lines: string[];
}

export function ProgressHero({ percent, title, lines }: ProgressHeroProps): ReactElement {
  return (
    <Row>
      <ProgressRing percent={percent} />
      <Column gap="none" shouldFill>
        <Text variant="strong" color="onBrand">
          {title}
        </Text>
        {lines.map((line) => (
          <Text key={line} variant="caption" color="onBrandSecondary">
            {line}
          </Text>
        ))}
      </Column>
    </Row>
  );
}
