import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Template } from '@/api/types';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { IconTile } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { defineStyles, radii, sizes } from '@/theme';

const ICON_NAMES: Template['icon'][] = [
  'document-text',
  'heart',
  'pulse',
  'happy',
  'woman',
  'time',
  'medkit',
  'people',
];
const BORDER_WIDTH = 2;

interface IconPickerProps {
  value: Template['icon'];
  onChange: (value: Template['icon']) => void;
}

export function IconPicker({ value, onChange }: IconPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <FieldFrame label={t('builder.icon')}>
      <View role="radiogroup" aria-label={t('builder.icon')} style={styles.group}>
        {ICON_NAMES.map((name) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`builder.icons.${name}`)}
            aria-checked={name === value}
            style={[styles.option, name === value && styles.selected]}
            onPress={() => onChange(name)}
          >
            <IconTile name={name} tone={name === value ? 'info' : 'neutral'} />
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}

const useStyles = defineStyles((palette) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.icon + 2 * BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: palette.card,
  },
  selected: { borderColor: palette.primary },
}));
