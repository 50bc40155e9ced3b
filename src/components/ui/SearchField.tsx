import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { TextBox } from './TextBox';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  return (
    <TextBox
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      isOutlined
      leading={<Icon name="search" />}
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="while-editing"
    />
  );
}
