import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QueryPlaceholder } from './QueryView';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface ScreenLoaderProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows a loading or error screen until `query` has data. */
export function ScreenLoader<Data>({ title, query, children }: ScreenLoaderProps<Data>) {
  if (query.data === undefined) {
    return (
      <Screen header={<ScreenHeader title={title} />}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }
  return children(query.data);
}
