import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row } from '@/components/ui/Stack';

interface FieldRowProps extends PropsWithChildren {
  minFieldWidth?: number;
}

/** Inputs side by side, which wrap when the screen is narrow or the text is large. */
export function FieldRow({ minFieldWidth = 200, children }: FieldRowProps): ReactElement {
  const flexBasis = minFieldWidth * useWindowDimensions().fontScale;
  return (
    <Row shouldWrap align="flex-start">
      {Children.map(children, (child) => (
        <View style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>{child}</View>
      ))}
    </Row>
  );
}
