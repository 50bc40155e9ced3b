import { defineStyles, fonts, radii, sizes, spacing } from '@/theme';

/** The box that every text input and picker shares. */
export const useInputStyles = defineStyles((palette) => ({
  box: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: palette.input,
    backgroundColor: palette.input,
  },
  outlined: { borderColor: palette.border, backgroundColor: palette.card },
  focused: { borderColor: palette.primary },
  invalid: { borderColor: palette.danger, backgroundColor: palette.dangerInput },
  // Below 16 px, Safari on a phone zooms the page when an input receives focus.
  value: { fontFamily: fonts.regular, fontSize: 16, color: palette.text },
}));
