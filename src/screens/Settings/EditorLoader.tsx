import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QueryPlaceholder } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';

interface EditorLoaderProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Mounts a form only once the data for its initial values has loaded. */
export function EditorLoader<Data>({ title, query, children }: EditorLoaderProps<Data>) {
  if (query.data === undefined) {
    return (
      <Screen header={<ScreenHeader title={title} />}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }
  return children(query.data);
}
