import type {QueryResult} from './QueryState';

/** The `action` of an EmptyState whose query returned no items. */
export function createRefetchAction(query: QueryResult<unknown>) {
  return {
    label: 'Check again',
    onPress: query.refetch,
    isLoading: query.isFetching,
  };
}
