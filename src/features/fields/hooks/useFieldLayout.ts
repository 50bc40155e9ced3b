import { useWindowDimensions, type DimensionValue, type ViewStyle } from 'react-native';

import type { FieldDefinition } from '@/api/types';

const COMPACT_WIDTH_BY_TYPE: Partial<Record<FieldDefinition['type'], DimensionValue>> = {
  number: '40%',
  date: '54%',
  time: '36%',
};
const MAX_COMPACT_LABEL_LENGTH = 19;

/** Returns the style of a field in a wrapping row, in which short inputs share a line. */
export function useFieldLayout(): (field: FieldDefinition) => ViewStyle {
  const { fontScale } = useWindowDimensions();
  return (field) => {
    const canShareLine = fontScale < 1.3 && field.label.length <= MAX_COMPACT_LABEL_LENGTH;
    return {
      flexGrow: 1,
      flexBasis: (canShareLine && COMPACT_WIDTH_BY_TYPE[field.type]) || '100%',
    };
  };
}
