import {Controller} from 'react-hook-form';
import type {Order, OrderRefunds, Ticket} from '../../../api/generatedApi';
import {AmountRow} from '../../../components/AmountRow';
import {Card} from '../../../components/Card';
import {FieldError} from '../../../components/FieldError';
import {Notice} from '../../../components/Notice';
import {OptionCard} from '../../../components/OptionCard';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Text} from '../../../components/Text';
import {TextField} from '../../../components/TextField';
import {
  describeTicketHold,
  describeTicketUse,
  isLiveTicket,
  listAvailableTickets,
  listTicketQuantities,
} from '../../../features/orders/tickets';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import type {useRefundForm} from '../useRefundForm';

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
  const {form, values, quote, selectionError} = controller;
  const refundableAmount = formatMoney(orderRefunds.refundableCents);
  const earlierAmounts = orderRefunds.refunds
    .filter(({kind}) => kind === 'refund')
    .filter(({status}) => status !== 'denied' && status !== 'failed')
    .map(({amountCents}) => formatMoney(amountCents));

  function renderTicket(ticket: Ticket) {
    const hold = describeTicketHold(ticket, orderRefunds);
    const isSelected = values.ticketIds.includes(ticket.id);
    const nextTicketIds = isSelected
      ? values.ticketIds.filter(id => id !== ticket.id)
      : [...values.ticketIds, ticket.id];
    return (
      <OptionCard
        key={ticket.id}
        title={ticket.ticketTypeName}
        caption={hold ?? describeTicketUse(ticket)}
        amount={formatMoney(ticket.allocatedTotalCents ?? 0)}
        isChecked={isSelected}
        isDisabled={hold !== undefined}
        onPress={() => form.setValue('ticketIds', nextTicketIds)}
      />
    );
  }

  return (
    <>
      <SegmentedControl
        label="What to refund"
        options={SCOPES}
        value={values.scope}
        onChange={scope => form.setValue('scope', scope)}
      />
      {earlierAmounts.length > 0 && (
        <Notice
          icon="history"
          message={`Already refunded or requested: ${earlierAmounts.join(', ')}`}
        />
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
          {order.tickets.filter(isLiveTicket).map(renderTicket)}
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
              {quote?.tickets.length
                ? 'This is all that is left, so the tickets stop working.'
                : `Up to ${refundableAmount}. The tickets stay valid.`}
            </Text>
          )}
        </>
      )}
    </>
  );
}
