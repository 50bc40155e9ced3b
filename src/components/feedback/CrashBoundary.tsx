import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { FullPageMessage } from './FullPageMessage';

function CrashMessage({ onReset }: { onReset: () => void }): ReactElement {
  const { t } = useTranslation();
  // On the web the cause may be a script of an earlier release, which only a reload replaces.
  const restart = Platform.OS === 'web' ? (): void => window.location.reload() : onReset;
  return (
    <FullPageMessage
      icon="alert-circle-outline"
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      action={{ label: t('common.retry'), onPress: restart }}
    />
  );
}

export class CrashBoundary extends Component<PropsWithChildren, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashMessage onReset={() => this.setState({ hasCrashed: false })} />;
  }
}
