import type { PropsWithChildren, ReactElement, Ref } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// Room below the focused input for its error text and for the footer above the keyboard.
const FOCUSED_INPUT_CLEARANCE = 150;

export type KeyboardScrollViewProps = ScrollViewProps & { ref?: Ref<ScrollView> };

export function KeyboardScrollView({ ref, ...props }: KeyboardScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      ref={ref as Ref<KeyboardAwareScrollViewRef>}
      bottomOffset={FOCUSED_INPUT_CLEARANCE}
      {...props}
    />
  );
}

/** Keeps its children above the keyboard. */
export function KeyboardFooter({ children }: PropsWithChildren): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return <KeyboardStickyView offset={{ opened: bottom }}>{children}</KeyboardStickyView>;
}
