import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { radii, spacing, usePalette, type Tone } from '@/theme';

interface BannerProps {
  tone: Tone;
  title: string;
  message?: string | null;
  icon?: IconName;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
}

export function Banner({ tone, title, message, icon, action }: BannerProps): ReactElement {
  const backgroundColor = usePalette().tones[tone].fill;
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor }]}
    >
      {icon && <Icon name={icon} tone={tone} />}
      <Column gap="none" style={styles.text}>
        <Text variant="label" tone={tone} style={styles.title}>
          {title}
        </Text>
        {message ? (
          <Text variant="caption" tone={tone}>
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button variant="link" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.input,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  title: { fontSize: 14, lineHeight: 20 },
  action: { marginVertical: -spacing.sm },
});
