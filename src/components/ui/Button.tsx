import { Button as GluestackButton } from '@gluestack-ui/themed';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { defineStyles, radii, sizes, spacing } from '@/theme';

import { BrandGradient } from './BrandGradient';
import { BusyIndicator } from './BusyIndicator';
import { Icon, type IconName } from './Icon';
import { Text, type TextColor } from './Text';

const APPEARANCE_BY_VARIANT = {
  primary: { color: 'onBrand', gradient: 'buttonGradient' },
  danger: { color: 'onBrand', gradient: 'dangerGradient' },
  outline: { color: 'primary', gradient: null },
  dangerOutline: { color: 'danger', gradient: null },
  link: { color: 'primary', gradient: null },
} as const satisfies Record<string, { color: TextColor; gradient: string | null }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof APPEARANCE_BY_VARIANT;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Fills the remaining width of a `ButtonRow`. */
  shouldGrow?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', icon, isLoading, isDisabled, shouldGrow } = props;
  const styles = useStyles();
  const { color, gradient } = APPEARANCE_BY_VARIANT[variant];
  return (
    <GluestackButton
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        shouldGrow && styles.growing,
        isDisabled && styles.disabled,
        props.style,
      ]}
    >
      {gradient && <BrandGradient name={gradient} style={styles.gradient} />}
      {isLoading ? <BusyIndicator color={color} /> : icon && <Icon name={icon} color={color} />}
      <Text variant="strong" color={color} align="center">
        {label}
      </Text>
    </GluestackButton>
  );
}

const useStyles = defineStyles((palette) => ({
  button: {
    minHeight: sizes.input,
    maxWidth: '100%',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  gradient: { ...StyleSheet.absoluteFill, borderRadius: radii.button, zIndex: -1 },
  primary: { backgroundColor: palette.buttonGradient[0] },
  danger: { backgroundColor: palette.dangerGradient[0] },
  outline: { borderWidth: 1, borderColor: palette.primaryBorder, backgroundColor: palette.card },
  dangerOutline: {
    borderWidth: 1,
    borderColor: palette.dangerBorder,
    backgroundColor: palette.card,
  },
  link: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs, gap: spacing.xs },
  growing: { flexGrow: 1 },
  disabled: { opacity: 0.5 },
}));
