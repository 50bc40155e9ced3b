import type { ReactElement, ReactNode } from 'react';

import type { SetupOverview } from '../hooks/useSetup';

export interface SetupListProps {
  overview: SetupOverview;
  header: ReactNode;
  placeholder: ReactElement;
  onRefresh: () => Promise<unknown>;
}
