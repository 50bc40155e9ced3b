import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { defineStyles, radii, spacing } from '@/theme';

interface EmptyPlaceholderProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyPlaceholder(props: EmptyPlaceholderProps): ReactElement {
  const { icon, title, message, action } = props;
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.outerCircle}>
        <View style={styles.innerCircle}>
          <Icon name={icon} size={42} tone="info" />
        </View>
      </View>
      <Text variant="heading" align="center" role="heading">
        {title}
      </Text>
      {message && (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 56,
    paddingHorizontal: spacing.lg,
  },
  outerCircle: {
    padding: spacing.xl,
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: palette.pressed,
  },
  innerCircle: {
    width: 92,
    height: 92,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: palette.halo,
  },
  message: { maxWidth: 440 },
  action: { minWidth: 160, marginTop: spacing.md },
}));
