import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import type {Exchange, Order} from '../../../api/generatedApi';
import {ActionBar} from '../../../components/ActionBar';
import {Button} from '../../../components/Button';
import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {ErrorNotice} from '../../../components/ErrorNotice';
import {Notice} from '../../../components/Notice';
import {useCancelExchangeMutation} from '../../../features/exchanges/exchangesApi';
import {useCancelOrderMutation} from '../../../features/orders/ordersApi';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {useIdempotentRequest} from '../../../hooks/useIdempotentRequest';
import {useIsOffline} from '../../../hooks/useIsOffline';

interface Props {
  order: Order;
  /** Without it, the actions apply to the unpaid order itself. */
  exchange?: Exchange;
}

/** Resumes or cancels an order or exchange that awaits payment. */
export function PendingActions({order, exchange}: Props) {
  const navigation = useNavigation();
  const formatMoney = useFormatMoney();
  const isOffline = useIsOffline();
  const sendRequest = useIdempotentRequest();
  const [cancelOrder, orderCancellation] = useCancelOrderMutation();
  const [cancelExchange, exchangeCancellation] = useCancelExchangeMutation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const noun = exchange ? 'exchange' : 'order';
  const cancellation = exchange ? exchangeCancellation : orderCancellation;
  const amountDueCents = (exchange ?? order.billing)?.amountDueCents ?? 0;

  async function sendCancellation() {
    const {data} = await sendRequest(exchange?.id ?? order.id, async key =>
      exchange
        ? cancelExchange({exchangeId: exchange.id, 'idempotency-key': key})
        : cancelOrder({orderId: order.id, 'idempotency-key': key}),
    );
    setIsDialogOpen(!data || data.status === 'pending');
  }

  return (
    <ActionBar isRow>
      <Button
        label="Cancel"
        accessibilityLabel={`Cancel ${noun}`}
        variant="secondary"
        isDisabled={isOffline}
        onPress={() => setIsDialogOpen(true)}
      />
      <Button
        label={`Collect ${formatMoney(amountDueCents)}`}
        isDisabled={isOffline}
        onPress={() =>
          navigation.navigate('Payment', {
            orderId: order.id,
            exchangeId: exchange?.id,
          })
        }
        style={styles.primaryButton}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title={`Cancel this ${noun}?`}
          message={
            exchange
              ? 'Any payment in progress stops, and the customer keeps the current ticket.'
              : 'Any payment in progress stops, and the tickets go back on sale.'
          }
          confirmLabel={`Cancel ${noun}`}
          cancelLabel="Keep it"
          isDestructive
          isLoading={cancellation.isLoading}
          isConfirmDisabled={isOffline}
          onConfirm={sendCancellation}
          onCancel={() => setIsDialogOpen(false)}>
          <ErrorNotice error={cancellation.error} />
          {cancellation.data?.status === 'pending' && (
            <Notice
              tone="warning"
              message="The card payment hasn’t ended yet. This closes by itself when it does."
            />
          )}
        </ConfirmDialog>
      )}
    </ActionBar>
  );
}

const styles = StyleSheet.create({primaryButton: {flex: 1}});
