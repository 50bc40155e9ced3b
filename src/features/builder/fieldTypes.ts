import type { IconName } from '@/components/ui/Icon';

import type { FieldType } from './draft';

export const ICON_BY_FIELD_TYPE: Record<FieldType, IconName> = {
  choice: 'list',
  checkbox: 'checkbox',
  number: 'calculator',
  date: 'calendar',
  time: 'time',
  multi_choice: 'checkmark-done',
  text: 'text',
  note: 'reader',
  series: 'pulse',
};

export const FIELD_TYPES = Object.keys(ICON_BY_FIELD_TYPE) as FieldType[];
