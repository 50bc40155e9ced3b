import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { defineStyles } from '@/theme';

import { EmptyPlaceholder } from './EmptyPlaceholder';

export function FullPageMessage(props: ComponentProps<typeof EmptyPlaceholder>): ReactElement {
  return (
    <View style={useStyles().page}>
      <EmptyPlaceholder {...props} />
    </View>
  );
}

export function BlankPage(): ReactElement {
  return <View style={useStyles().page} />;
}

const useStyles = defineStyles((palette) => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: palette.page },
}));
