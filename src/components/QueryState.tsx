import type {ReactNode} from 'react';
import {ErrorState} from './ErrorState';
import {SkeletonList} from './Skeleton';

/** The result of an RTK Query hook. */
export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

interface Props<Data> {
  query: QueryResult<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders a skeleton, an error with Retry, or the data, which outlives a failed refetch. */
export function QueryState<Data>({
  query,
  skeleton = <SkeletonList />,
  children,
}: Props<Data>) {
  if (query.currentData !== undefined) {
    return children(query.currentData);
  }
  if (query.error) {
    return (
      <ErrorState
        error={query.error}
        onRetry={() => query.refetch()}
        isRetrying={query.isFetching}
      />
    );
  }
  return skeleton;
}
