import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { textStyles, usePalette, type Tone } from '@/theme';

export type TextColor =
  'text' | 'textSecondary' | 'primary' | 'danger' | 'onBrand' | 'onBrandSecondary';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof textStyles;
  color?: TextColor;
  /** Overrides `color` with the text colour of a status tone. */
  tone?: Tone;
  align?: 'center' | 'right';
}

export function Text(props: TextProps): ReactElement {
  const { variant = 'body', color = 'text', tone, align, style, ...nativeProps } = props;
  const palette = usePalette();
  const appearance = {
    color: tone ? palette.tones[tone].text : palette[color],
    textAlign: align,
    flexShrink: 1,
  };
  return <NativeText {...nativeProps} style={[textStyles[variant], appearance, style]} />;
}
