import { Children, Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { defineStyles, radii, spacing } from '@/theme';

import { Text } from './Text';

interface CardProps extends PropsWithChildren {
  title?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ title, style, children }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.padded, style]}>
      {title && (
        <Text variant="heading" role="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A card of a few rows with dividers between them. Long lists use `RecordList`. */
export function RowCard({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.clipped]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as ReactElement).key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderRadius: radii.card,
    boxShadow: `0 4px 16px ${palette.shadow}`,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  clipped: { overflow: 'hidden' },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: palette.divider },
}));
