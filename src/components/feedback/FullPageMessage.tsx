import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BusyIndicator } from '@/components/ui/BusyIndicator';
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

/** Shows while a screen's code downloads. */
export function LoadingPage(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.page, styles.centered]}
    >
      <BusyIndicator />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: palette.page },
  centered: { alignItems: 'center' },
}));
