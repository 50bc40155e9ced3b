import type { ReactElement } from 'react';

import { QueryPlaceholder, type QueryState } from '@/components/feedback/QueryBoundary';

import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';

interface QueryScreenProps<Data> {
  /** The title while there is no data. */
  title: string;
  query: QueryState<Data>;
  /** Returns a whole `Screen`. */
  children: (data: Data) => ReactElement;
}

/** For a screen whose header, footer or initial form values depend on the data. */
export function QueryScreen<Data>(props: QueryScreenProps<Data>): ReactElement {
  const { title, query, children } = props;
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen title={title}>
      <ScrollBody>
        <QueryPlaceholder query={query} />
      </ScrollBody>
    </Screen>
  );
}
