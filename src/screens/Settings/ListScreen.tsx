import type { UseQueryResult } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button } from '../../components/common/Button';
import { QueryView } from '../../components/common/QueryView';
import { Screen, ScreenContent, ScreenFooter } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';

interface ListScreenProps<Item> {
  title: string;
  query: UseQueryResult<Item[]>;
  addLabel: string;
  onAdd: () => void;
  /** Defaults to refetching `query`. */
  onRefresh?: () => Promise<unknown>;
  children: (items: Item[]) => ReactNode;
}

/** One of the practice's short lists, above the button that adds to it. */
export function ListScreen<Item>({
  title,
  query,
  addLabel,
  onAdd,
  onRefresh = query.refetch,
  children,
}: ListScreenProps<Item>) {
  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={
        query.data && (
          <ScreenFooter>
            <Button label={addLabel} icon={Plus} onPress={onAdd} />
          </ScreenFooter>
        )
      }
    >
      <QueryView query={query}>
        {items => <ScreenContent onRefresh={onRefresh}>{children(items)}</ScreenContent>}
      </QueryView>
    </Screen>
  );
}
