import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { defineStyles, radii, sizes, spacing, useIsWideLayout } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { SelectedChipContext, useChipLayout, useChipScroll } from './useChipScroll';

interface ChipProps {
  label: string;
  /** Follows `label` in parentheses. */
  count?: number;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  onPress: () => void;
  /** `radio` is one of a set, `checkbox` is a toggle, and `button` performs an action. */
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  icon?: IconName;
}

export function Chip(props: ChipProps): ReactElement {
  const { count, onPress, role = 'radio', isSelected = false } = props;
  const formatter = useFormatter();
  const label =
    count === undefined ? props.label : `${props.label} (${formatter.formatNumber(count)})`;
  const styles = useStyles();
  const color = isSelected ? 'onBrand' : 'text';
  const icon = role === 'checkbox' && isSelected ? 'checkmark' : props.icon;
  return (
    <Touchable
      role={role}
      aria-label={props.accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      onLayout={useChipLayout(isSelected)}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways, out to the edges of a phone. A wide screen wraps them. */
export function ChipBar({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const { scrollProps, reportLayout } = useChipScroll();
  if (useIsWideLayout()) return <ChipGroup>{children}</ChipGroup>;
  return (
    <ScrollView
      {...scrollProps}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      <SelectedChipContext value={reportLayout}>{children}</SelectedChipContext>
    </ScrollView>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: PropsWithChildren): ReactElement {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = defineStyles((palette) => ({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  selected: {
    borderColor: palette.buttonGradient[0],
    backgroundColor: palette.buttonGradient[0],
  },
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  barContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
