import { createConfig, StyledProvider } from '@gluestack-style/react';
import type { PropsWithChildren, ReactElement } from 'react';

import { ReducedMotionProvider } from './reducedMotion';

// Colours and sizes come from `@/theme`; gluestack supplies interaction states and semantics.
const config = createConfig({
  aliases: {},
  tokens: {},
  components: {
    Button: { theme: { ':hover': { opacity: 0.92 }, ':active': { opacity: 0.75 } } },
  },
});

export function UiProvider({ children }: PropsWithChildren): ReactElement {
  return (
    <StyledProvider config={config}>
      <ReducedMotionProvider>{children}</ReducedMotionProvider>
    </StyledProvider>
  );
}
