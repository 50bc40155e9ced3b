import { Switch } from '@gluestack-ui/themed';
import type { ReactElement } from 'react';

import { sizes, usePalette } from '@/theme';

import { Column, Row } from './Stack';
import { Text } from './Text';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactElement {
  const palette = usePalette();
  return (
    <Row style={{ minHeight: sizes.touchTarget }}>
      <Column gap="none" shouldFill>
        <Text variant="strong">{label}</Text>
        {hint && (
          <Text variant="caption" color="textSecondary">
            {hint}
          </Text>
        )}
      </Column>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: palette.textSecondary, true: palette.progressApproved }}
        thumbColor={palette.onBrand}
        {...{ activeThumbColor: palette.onBrand }}
      />
    </Row>
  );
}
