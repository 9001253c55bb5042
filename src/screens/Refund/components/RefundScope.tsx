import {Controller} from 'react-hook-form';
import type {Order, OrderRefunds} from '../../../api/generatedApi';
import {AmountRow} from '../../../components/AmountRow';
import {Card} from '../../../components/Card';
import {FieldError} from '../../../components/FieldError';
import {Notice} from '../../../components/Notice';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Text} from '../../../components/Text';
import {TextField} from '../../../components/TextField';
import {
  listAvailableTickets,
  listTicketQuantities,
} from '../../../features/orders/tickets';
import {describeEarlierRefunds} from '../../../features/refunds/refundLabels';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import type {useRefundForm} from '../useRefundForm';
import {TicketSelection} from './TicketSelection';

const SCOPES = [
  {value: 'full', label: 'Full'},
  {value: 'tickets', label: 'Tickets'},
  {value: 'amount', label: 'Amount'},
] as const;

interface Props {
  order: Order;
  orderRefunds: OrderRefunds;
  controller: ReturnType<typeof useRefundForm>;
}

/** Chooses what to refund: everything, some tickets or an amount. */
export function RefundScope({order, orderRefunds, controller}: Props) {
  const formatMoney = useFormatMoney();
  const {form, values, quote, selectionError, earlierRefunds} = controller;
  const refundableAmount = formatMoney(orderRefunds.refundableCents);
  const earlierRefundWarning = describeEarlierRefunds(
    earlierRefunds,
    formatMoney,
  );

  return (
    <>
      <SegmentedControl
        label="What to refund"
        options={SCOPES}
        value={values.scope}
        onChange={scope => form.setValue('scope', scope)}
      />
      {earlierRefundWarning && (
        <Notice tone="warning" icon="history" message={earlierRefundWarning} />
      )}
      {values.scope === 'full' && (
        <Card>
          <AmountRow
            title={`Order ${order.number}`}
            caption={listTicketQuantities(
              listAvailableTickets(order, orderRefunds),
            ).join('\n')}
            amount={refundableAmount}
          />
        </Card>
      )}
      {values.scope === 'tickets' && (
        <>
          <TicketSelection
            order={order}
            orderRefunds={orderRefunds}
            ticketIds={values.ticketIds}
            onChange={ticketIds => form.setValue('ticketIds', ticketIds)}
          />
          <FieldError message={selectionError} />
        </>
      )}
      {values.scope === 'amount' && (
        <>
          <Controller
            control={form.control}
            name="amountText"
            render={({field}) => (
              <TextField
                ref={field.ref}
                label="Amount to refund"
                isLabelVisible
                icon="cash"
                placeholder="0.00"
                autoFocus
                inputMode="decimal"
                value={field.value}
                onChangeText={field.onChange}
                onSubmitEditing={() => form.setFocus('reason')}
                error={selectionError}
              />
            )}
          />
          {!selectionError && (
            <Text variant="caption">
              {quote?.amountCents === orderRefunds.refundableCents
                ? 'This is all that is left, so the tickets stop working.'
                : `Up to ${refundableAmount}. The tickets stay valid.`}
            </Text>
          )}
        </>
      )}
    </>
  );
}
