import type { ReactElement } from 'react';

import { defineStyles, radii, sizes } from '@/theme';

import { BusyIndicator } from './BusyIndicator';
import { Icon, type IconName } from './Icon';
import type { TextColor } from './Text';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: TextColor;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, onPress, color, isDisabled, isLoading } = props;
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, color === 'onBrand' && styles.onBrand, isDisabled && styles.disabled]}
    >
      {isLoading ? <BusyIndicator color={color} /> : <Icon name={icon} size={22} color={color} />}
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  onBrand: { backgroundColor: palette.onBrandFill },
  disabled: { opacity: 0.35 },
}));
