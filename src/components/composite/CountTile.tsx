import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, IconTile, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/useFormatter';
import { radii, spacing, textStyles, useIsWideLayout, usePalette, type Tone } from '@/theme';

/** A longer figure does not fit beside the icon of a phone's tile in the title size. */
const MAX_LARGE_FIGURE_LENGTH = 3;

interface CountTileProps {
  label: string;
  count: number | string;
  icon: IconName;
  tone: Tone;
  onPress?: () => void;
}

type TileCardProps = Omit<CountTileProps, 'count'> & { figure: string };

function PhoneTileCard({ label, figure, icon, tone }: TileCardProps): ReactElement {
  const backgroundColor = usePalette().tones[tone].fill;
  return (
    <Card style={styles.phoneCard}>
      <Row justify="space-between" gap="none" style={styles.figureRow}>
        <Text variant={figure.length > MAX_LARGE_FIGURE_LENGTH ? 'heading' : 'title'}>
          {figure}
        </Text>
        <View style={[styles.icon, { backgroundColor }]}>
          <Icon name={icon} size={15} tone={tone} />
        </View>
      </Row>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Card>
  );
}

function WideTileCard({ label, figure, icon, tone, onPress }: TileCardProps): ReactElement {
  return (
    <Card style={styles.wideCard}>
      <IconTile name={icon} tone={tone} />
      <Column gap="none" shouldFill>
        <Text variant="title">{figure}</Text>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      </Column>
      {onPress && <Icon name="chevron-forward" size={18} />}
    </Card>
  );
}

export function CountTile({ count, ...props }: CountTileProps): ReactElement {
  const { label, onPress } = props;
  const formatter = useFormatter();
  const figure = typeof count === 'number' ? formatter.formatNumber(count) : count;
  const TileCard = useIsWideLayout() ? WideTileCard : PhoneTileCard;
  const Container = onPress ? Touchable : View;
  return (
    <Container aria-label={onPress && `${label}: ${figure}`} onPress={onPress} style={styles.tile}>
      <TileCard {...props} figure={figure} />
    </Container>
  );
}

export function CountTileRow({ children }: PropsWithChildren): ReactElement {
  return (
    <Row gap={useIsWideLayout() ? 'lg' : 'sm'} align="stretch" shouldWrap>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: 96 },
  phoneCard: { flexGrow: 1, padding: spacing.md, gap: spacing.xs },
  wideCard: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  figureRow: { minHeight: textStyles.title.lineHeight },
  icon: {
    width: 28,
    height: 28,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
