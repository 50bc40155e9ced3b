import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

interface SectionHeadingProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeading({ title, action }: SectionHeadingProps): ReactElement {
  return (
    <Row justify="space-between" style={styles.heading}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {action && <Button variant="link" {...action} style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: spacing.xs, paddingTop: spacing.xs },
  action: { marginVertical: -spacing.md, flexShrink: 1 },
});
