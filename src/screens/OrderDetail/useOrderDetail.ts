import {useCallback} from 'react';
import {useListOrderExchangesQuery} from '../../features/exchanges/exchangesApi';
import {
  useGetOrderQuery,
  useListOrderHistoryQuery,
} from '../../features/orders/ordersApi';
import {useGetOrderRefundsQuery} from '../../features/refunds/refundsApi';
import {usePollingOptions} from '../../hooks/usePollingOptions';
import {useRefetchOnScreenFocus} from '../../hooks/useRefetchOnScreenFocus';
import {useHasPermission} from '../../hooks/useWorkspace';

const ORDER_POLLING_INTERVAL_MS = 10_000;

/** An order and its records, which other devices and background jobs can change. */
export function useOrderDetail(orderId: string) {
  const canViewAmounts = useHasPermission('sell');
  const options = usePollingOptions(ORDER_POLLING_INTERVAL_MS);
  const billingOptions = {...options, skip: !canViewAmounts};
  const orderQuery = useGetOrderQuery({orderId}, options);
  const historyQuery = useListOrderHistoryQuery({orderId}, options);
  const refundsQuery = useGetOrderRefundsQuery({orderId}, billingOptions);
  const exchangesQuery = useListOrderExchangesQuery({orderId}, billingOptions);

  const {refetch: refetchOrder} = orderQuery;
  const {refetch: refetchHistory} = historyQuery;
  const {refetch: refetchRefunds} = refundsQuery;
  const {refetch: refetchExchanges} = exchangesQuery;
  const refetch = useCallback(
    () =>
      Promise.all([
        refetchOrder(),
        refetchHistory(),
        canViewAmounts && refetchRefunds(),
        canViewAmounts && refetchExchanges(),
      ]),
    [
      canViewAmounts,
      refetchExchanges,
      refetchHistory,
      refetchOrder,
      refetchRefunds,
    ],
  );
  useRefetchOnScreenFocus(refetch);

  return {
    orderQuery,
    history: historyQuery.currentData?.items ?? [],
    /** Undefined while loading, and without the sell permission. */
    orderRefunds: refundsQuery.currentData,
    exchanges: exchangesQuery.currentData?.items ?? [],
    error:
      orderQuery.error ??
      historyQuery.error ??
      refundsQuery.error ??
      exchangesQuery.error,
    refetch,
  };
}
