import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressableRow } from '@/components/ui/PressableRow';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { defineStyles, spacing } from '@/theme';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  /** A further line below the subtitle. */
  footnote?: ReactNode;
  leading?: ReactNode;
  /** Defaults to a chevron when the row can be pressed. */
  trailing?: ReactNode;
  isHighlighted?: boolean;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, footnote, leading, trailing, isHighlighted, isChecked, onPress } = props;
  const styles = useStyles();
  const isTextLarge = useWindowDimensions().fontScale > 1.4;
  const content = (
    <>
      {leading}
      <Column gap="none" shouldFill style={styles.text}>
        <Text variant="strong">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {footnote}
        {isTextLarge && trailing}
      </Column>
      {!isTextLarge && trailing}
      {onPress && trailing === undefined && <Icon name="chevron-forward" size={18} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <PressableRow
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={[styles.row, isHighlighted && styles.highlighted]}
    >
      {content}
    </PressableRow>
  );
}

const useStyles = defineStyles((palette) => ({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { alignItems: 'flex-start' },
  highlighted: { backgroundColor: palette.pressed, boxShadow: `inset 3px 0 0 ${palette.primary}` },
}));
