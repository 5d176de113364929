import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** Renders a query's data, its error with a retry, or a spinner. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>): ReactNode {
  if (query.isError) {
    return <ErrorState onRetry={() => query.refetch()} />;
  }
  return query.data === undefined ? <LoadingState /> : children(query.data);
}
