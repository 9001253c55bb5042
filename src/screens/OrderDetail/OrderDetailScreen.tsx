import {RefreshControl} from 'react-native';
import {getErrorMessage} from '../../api/errorMessages';
import type {Order} from '../../api/generatedApi';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {OrderStatusBadge} from '../../components/OrderStatusBadge';
import {QueryScreen} from '../../components/QueryScreen';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {StackHeader} from '../../components/StackHeader';
import {Text} from '../../components/Text';
import {useIsOffline} from '../../hooks/useIsOffline';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import type {RootStackScreenProps} from '../../navigation/types';
import {formatEventDateTime} from '../../utils/eventTime';
import {ExchangesSection} from './components/ExchangesSection';
import {HistorySection} from './components/HistorySection';
import {OrderActions} from './components/OrderActions';
import {OrderNotices} from './components/OrderNotices';
import {PaymentsSection} from './components/PaymentsSection';
import {RefundsSection} from './components/RefundsSection';
import {TicketsSection} from './components/TicketsSection';
import {useOrderDetail} from './useOrderDetail';

function describeOrder({customerEmail, createdAt, channel}: Order): string {
  return [
    customerEmail ?? 'No e-mail',
    formatEventDateTime(createdAt),
    ...(channel === 'online' ? ['Bought online'] : []),
  ].join(' · ');
}

export function OrderDetailScreen({
  route,
}: RootStackScreenProps<'OrderDetail'>) {
  const isOffline = useIsOffline();
  const {orderQuery, history, orderRefunds, exchanges, error, refetch} =
    useOrderDetail(route.params.orderId);
  const refreshProps = usePullToRefresh(refetch);
  const pendingExchange = exchanges.find(({status}) => status === 'pending');

  function renderOrder(order: Order) {
    return (
      <Screen
        header={
          <StackHeader
            title={order.number}
            action={<OrderStatusBadge status={order.status} />}
          />
        }
        footer={
          <OrderActions
            order={order}
            orderRefunds={orderRefunds}
            pendingExchange={pendingExchange}
          />
        }>
        <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
          <Text color="textSecondary">{describeOrder(order)}</Text>
          {error && !isOffline && (
            <Notice
              tone="warning"
              message={`This order may be out of date. ${getErrorMessage(error)}`}
              action={<Button label="Retry" variant="link" onPress={refetch} />}
            />
          )}
          <OrderNotices order={order} pendingExchange={pendingExchange} />
          <TicketsSection order={order} orderRefunds={orderRefunds} />
          {orderRefunds && <RefundsSection {...orderRefunds} />}
          <ExchangesSection exchanges={exchanges} />
          {order.billing && (
            <PaymentsSection order={order} billing={order.billing} />
          )}
          <HistorySection entries={history} tickets={order.tickets} />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <QueryScreen title="Order" query={{...orderQuery, refetch}}>
      {renderOrder}
    </QueryScreen>
  );
}
