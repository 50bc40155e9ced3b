import type { ReactElement } from 'react';
import { View } from 'react-native';

import { defineStyles, radii, sizes, spacing } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  isInvalid?: boolean;
}

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>): ReactElement {
  const { label, options, value, onChange, isInvalid } = props;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, isInvalid && styles.invalid]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            hitSlop={spacing.xs}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="strong" color={isSelected ? 'primary' : 'textSecondary'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: palette.track,
    backgroundColor: palette.track,
  },
  invalid: { borderColor: palette.danger, backgroundColor: palette.dangerInput },
  segment: {
    flexGrow: 1,
    minHeight: sizes.input - 6,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    justifyContent: 'center',
    borderRadius: radii.icon,
  },
  selected: { backgroundColor: palette.thumb, boxShadow: `0 1px 4px ${palette.border}` },
}));
