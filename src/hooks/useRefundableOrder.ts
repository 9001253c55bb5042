import {useGetOrderQuery} from '../features/orders/ordersApi';
import {useGetOrderRefundsQuery} from '../features/refunds/refundsApi';

/** An order with its refund limits and ticket holds, as one query result. */
export function useRefundableOrder(orderId: string) {
  const options = {refetchOnMountOrArgChange: true};
  const orderQuery = useGetOrderQuery({orderId}, options);
  const refundsQuery = useGetOrderRefundsQuery({orderId}, options);
  const order = orderQuery.currentData;
  const orderRefunds = refundsQuery.currentData;

  return {
    currentData: order && orderRefunds && {order, orderRefunds},
    error: orderQuery.error ?? refundsQuery.error,
    isFetching: orderQuery.isFetching || refundsQuery.isFetching,
    refetch: () => Promise.all([orderQuery.refetch(), refundsQuery.refetch()]),
  };
}
