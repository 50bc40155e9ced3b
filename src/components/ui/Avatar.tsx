import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getInitials } from '@/domain/text';
import { defineStyles, radii } from '@/theme';

import { Text } from './Text';

interface AvatarProps {
  name: string;
  isOnBrand?: boolean;
}

export function Avatar({ name, isOnBrand }: AvatarProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, isOnBrand && styles.onBrand]}>
      <Text
        variant="label"
        color="onBrand"
        tone={isOnBrand ? undefined : 'info'}
        maxFontSizeMultiplier={1.3}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  circle: {
    width: 40,
    height: 40,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.tones.info.fill,
  },
  onBrand: { backgroundColor: palette.onBrandFill },
}));
