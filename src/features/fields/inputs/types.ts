import type { Ref } from 'react';
import type { TextInput } from 'react-native';

import type { FieldDefinition } from '@/api/types';
import type { FieldFrameProps } from '@/components/ui/FieldFrame';

export interface AnswerInputProps {
  field: FieldDefinition;
  frame: FieldFrameProps;
  value: unknown;
  onChange: (value: unknown) => void;
  inputRef?: Ref<TextInput>;
}
