import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

import { darkPalette, lightPalette, type Palette } from './colors';
import { sizes } from './metrics';

export type { Palette, Tone } from './colors';
export { fonts, radii, sizes, spacing, textStyles } from './metrics';

export function useIsDarkTheme(): boolean {
  return useColorScheme() === 'dark';
}

export function usePalette(): Palette {
  return useIsDarkTheme() ? darkPalette : lightPalette;
}

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= sizes.wideBreakpoint;
}

/** Builds the style sheet of both themes once, and returns a hook that selects the current one. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(build(lightPalette));
  const darkStyles = StyleSheet.create(build(darkPalette));
  return function useStyles() {
    return useIsDarkTheme() ? darkStyles : lightStyles;
  };
}
