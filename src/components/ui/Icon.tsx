import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, usePalette, type Tone } from '@/theme';

import type { TextColor } from './Text';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
  tone?: Tone;
}

export function Icon({ name, size = 20, color = 'textSecondary', tone }: IconProps): ReactElement {
  const palette = usePalette();
  const colorValue = tone ? palette.tones[tone].text : palette[color];
  return <Ionicons name={name} size={size} color={colorValue} aria-hidden />;
}

/** An icon on a pastel square, at the start of a list row. */
export function IconTile({ name, tone = 'info' }: Pick<IconProps, 'name' | 'tone'>): ReactElement {
  const backgroundColor = usePalette().tones[tone].fill;
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Icon name={name} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: radii.icon,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

/** The mark of a row that is a checkbox. The row holds the role and the state. */
export function CheckboxIcon({ isChecked }: { isChecked: boolean }): ReactElement {
  return <Icon name={isChecked ? 'checkbox' : 'square-outline'} size={26} color="primary" />;
}
