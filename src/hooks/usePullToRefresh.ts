import {useState} from 'react';

/** Props for a List or RefreshControl. Background refetches show no spinner. */
export function usePullToRefresh(refetch: () => PromiseLike<unknown>) {
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    await refetch();
    setRefreshing(false);
  }

  return {refreshing, onRefresh};
}
