import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Exchange, Order, OrderRefunds} from '../../../api/generatedApi';
import {ActionBar} from '../../../components/ActionBar';
import {Button} from '../../../components/Button';
import {
  hasRefundableItems,
  listAvailableTickets,
} from '../../../features/orders/tickets';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {useIsOffline} from '../../../hooks/useIsOffline';
import {useHasPermission} from '../../../hooks/useWorkspace';
import {PendingActions} from './PendingActions';

interface Props {
  order: Order;
  orderRefunds: OrderRefunds | undefined;
  pendingExchange: Exchange | undefined;
}

/** The footer: the permitted actions that apply to the order's state. */
export function OrderActions({order, orderRefunds, pendingExchange}: Props) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isRow = !useIsLargeText();
  const isOffline = useIsOffline();
  const canSell = useHasPermission('sell');
  const canExchange = useHasPermission('exchange');
  const canRefund = useHasPermission('request_refund');

  if (canSell && order.status === 'pending') {
    return <PendingActions order={order} />;
  }
  if (canExchange && pendingExchange) {
    return <PendingActions order={order} exchange={pendingExchange} />;
  }
  const isPaid = order.status !== 'pending' && order.status !== 'failed';
  if (!isPaid || !orderRefunds || !hasRefundableItems(order, orderRefunds)) {
    return <View style={{height: insets.bottom}} />;
  }

  const hasTickets = listAvailableTickets(order, orderRefunds).length > 0;
  return (
    <ActionBar isRow={isRow}>
      {canExchange && hasTickets && (
        <Button
          label="Exchange"
          icon="swap-horizontal"
          variant="secondary"
          isDisabled={isOffline}
          onPress={() => navigation.navigate('Exchange', {orderId: order.id})}
          style={isRow && styles.button}
        />
      )}
      {canRefund && (
        <Button
          label="Refund"
          icon="cash-refund"
          variant="secondary"
          isDisabled={isOffline}
          onPress={() => navigation.navigate('Refund', {orderId: order.id})}
          style={isRow && styles.button}
        />
      )}
    </ActionBar>
  );
}

const styles = StyleSheet.create({button: {flex: 1}});
