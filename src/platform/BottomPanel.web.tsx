import type { ReactElement } from 'react';

import { Dialog } from '@/components/ui/Dialog';

import type { BottomPanelProps } from './BottomPanel';

export { TextInput as PanelTextInput } from 'react-native';

/** A modal dialog traps focus and closes on Escape, which a gesture-driven sheet does not. */
export function BottomPanel(props: BottomPanelProps): ReactElement {
  return <Dialog {...props} position="bottom" />;
}
