import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { useInputStyles } from './inputStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerBoxProps {
  label: string;
  text: string | null;
  /** Shown before the text. Without it the box ends in a chevron. */
  icon?: IconName;
  isInvalid?: boolean;
  isFocused?: boolean;
  /** Omitted when a platform control lies over the box and receives the input. */
  onPress?: () => void;
  onClear?: () => void;
}

/** Shows the value of a date, time or choice picker. */
export function PickerBox(props: PickerBoxProps): ReactElement {
  const { label, text, icon, isInvalid, isFocused, onPress, onClear } = props;
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  const content = (
    <>
      {icon && <Icon name={icon} size={18} color="primary" />}
      <Text color={text ? 'text' : 'textSecondary'} style={styles.text}>
        {text ?? t('common.choose')}
      </Text>
      {!icon && <Icon name="chevron-down" size={18} />}
    </>
  );
  return (
    <View
      aria-hidden={!onPress}
      style={[inputStyles.box, isFocused && inputStyles.focused, isInvalid && inputStyles.invalid]}
    >
      {onPress ? (
        <Touchable
          aria-label={label}
          aria-valuetext={text ?? undefined}
          style={styles.target}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
        >
          {content}
        </Touchable>
      ) : (
        content
      )}
      {onClear && (
        <Touchable aria-label={t('common.clear', { label })} hitSlop={15} onPress={onClear}>
          <Icon name="close-circle" size={18} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
});
