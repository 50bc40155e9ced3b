import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { defineStyles, radii, spacing, usePalette, type Tone } from '@/theme';

interface CountTileProps {
  label: string;
  count: number | string;
  icon: IconName;
  tone: Tone;
  onPress?: () => void;
}

export function CountTile({ label, count, icon, tone, onPress }: CountTileProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = usePalette().tones[tone].fill;
  const card = (
    <Card style={styles.card}>
      <Row justify="space-between" gap="xs">
        <Text variant={String(count).length > 3 ? 'heading' : 'title'}>{count}</Text>
        <View style={[styles.icon, { backgroundColor }]}>
          <Icon name={icon} size={15} tone={tone} />
        </View>
      </Row>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Card>
  );
  const Container = onPress ? Touchable : View;
  return (
    <Container aria-label={onPress && `${label}: ${count}`} onPress={onPress} style={styles.tile}>
      {card}
    </Container>
  );
}

export function CountTileRow({ children }: PropsWithChildren): ReactElement {
  return (
    <Row gap="sm" align="stretch" shouldWrap>
      {children}
    </Row>
  );
}

const useStyles = defineStyles(() => ({
  tile: { flexGrow: 1, flexBasis: 96 },
  card: { flexGrow: 1, padding: spacing.md, gap: spacing.xs },
  icon: {
    width: 28,
    height: 28,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
