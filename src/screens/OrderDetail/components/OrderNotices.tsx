import {useNavigation} from '@react-navigation/native';
import type {Exchange, Order} from '../../../api/generatedApi';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {
  selectUnconfirmedExchange,
  selectUnconfirmedRefund,
} from '../../../features/unconfirmedRequests/unconfirmedRequestsSlice';
import {useAppSelector} from '../../../redux/hooks';
import {formatEventTimestamp} from '../../../utils/eventTime';

interface Props {
  order: Order;
  pendingExchange: Exchange | undefined;
}

function describeExpiry({expiresAt}: Order | Exchange): string {
  return expiresAt ? ` It expires at ${formatEventTimestamp(expiresAt)}.` : '';
}

/** Whatever is unfinished about the order. */
export function OrderNotices({order, pendingExchange}: Props) {
  const navigation = useNavigation();
  const unconfirmedRefund = useAppSelector(state =>
    selectUnconfirmedRefund(state, order.id),
  );
  const unconfirmedExchange = useAppSelector(state =>
    selectUnconfirmedExchange(state, order.tickets),
  );

  function renderUnconfirmed(screen: 'Refund' | 'Exchange') {
    return (
      <Notice
        tone="warning"
        message={`Your last ${screen.toLowerCase()} wasn’t confirmed.`}
        action={
          <Button
            label="Review"
            variant="link"
            onPress={() => navigation.navigate(screen, {orderId: order.id})}
          />
        }
      />
    );
  }

  return (
    <>
      {unconfirmedRefund && renderUnconfirmed('Refund')}
      {unconfirmedExchange && renderUnconfirmed('Exchange')}
      {order.status === 'pending' && (
        <Notice
          tone="accent"
          icon="timer-outline"
          message={`This order isn’t paid, so it has no tickets yet.${describeExpiry(order)}`}
        />
      )}
      {order.status === 'failed' && (
        <Notice message="This order was cancelled or expired unpaid. No tickets were issued." />
      )}
      {pendingExchange && (
        <Notice
          tone="accent"
          icon="timer-outline"
          message={`The exchange to ${pendingExchange.newTicketTypeName} awaits payment.${describeExpiry(pendingExchange)}`}
        />
      )}
    </>
  );
}
