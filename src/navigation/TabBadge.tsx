import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { defineStyles, radii, spacing } from '@/theme';

export function TabBadge({
  useCount,
}: {
  useCount: () => number | undefined;
}): ReactElement | null {
  const styles = useStyles();
  const count = useCount();
  if (!count) return null;
  return (
    <View style={styles.badge}>
      <Text variant="badge" color="onBrand" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  badge: {
    minWidth: 18,
    paddingHorizontal: spacing.xs + 1,
    paddingVertical: 1,
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: palette.dangerGradient[0],
  },
}));
