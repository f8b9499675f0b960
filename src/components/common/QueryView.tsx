import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../network/apiError';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { NoticeBar } from './NoticeBar';
import { CardListSkeleton } from './Skeleton';

interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  isFetching?: boolean;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a skeleton, an error with Retry, or the data. A failed refresh keeps the data under a notice. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (query.data === undefined) {
    return <QueryPlaceholder query={query} skeleton={skeleton} />;
  }
  return (
    <>
      {(!isOnline || !!query.error) && (
        <NoticeBar message={t(isOnline ? 'common.refreshFailed' : 'common.offline')} />
      )}
      {children(query.data)}
    </>
  );
}

/** The skeleton, or the error with Retry, for a query that has no data. */
export function QueryPlaceholder({
  query,
  skeleton = <CardListSkeleton />,
}: Omit<QueryViewProps<unknown>, 'children'>) {
  const { t } = useTranslation();
  if (!query.error) {
    return skeleton;
  }
  return (
    <EmptyState
      icon={CloudOff}
      tone="warning"
      title={t('common.loadFailed')}
      message={getErrorMessage(query.error)}
      action={
        <Button label={t('common.retry')} isLoading={query.isFetching} onPress={query.refetch} />
      }
    />
  );
}
