import type {Order, OrderRefunds, Ticket} from '../../../api/generatedApi';
import {EmptyState} from '../../../components/EmptyState';
import {ErrorNotice} from '../../../components/ErrorNotice';
import {OptionCard} from '../../../components/OptionCard';
import {ScrollContent} from '../../../components/ScrollContent';
import {TicketSearch} from '../../../components/TicketSearch';
import {
  describeTicketHold,
  describeTicketUse,
  isActiveTicket,
} from '../../../features/orders/tickets';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {StepScreen} from './StepScreen';

interface Props {
  order: Order;
  orderRefunds: OrderRefunds;
  /** Why a repeated request was refused. */
  error: unknown;
  onChoose(ticket: Ticket): void;
}

export function TicketStep({order, orderRefunds, error, onChoose}: Props) {
  const formatMoney = useFormatMoney();
  const tickets = order.tickets.filter(isActiveTicket);

  function renderTicket(ticket: Ticket) {
    const hold = describeTicketHold(ticket, orderRefunds);
    return (
      <OptionCard
        key={ticket.id}
        title={ticket.ticketTypeName}
        caption={hold ?? describeTicketUse(ticket)}
        amount={formatMoney(ticket.priceCents ?? 0)}
        isDisabled={hold !== undefined}
        onPress={() => onChoose(ticket)}
      />
    );
  }

  return (
    <StepScreen stepIndex={0}>
      {tickets.length > 0 ? (
        <ScrollContent>
          <ErrorNotice error={error} />
          <TicketSearch tickets={tickets}>
            {shownTickets => shownTickets.map(renderTicket)}
          </TicketSearch>
        </ScrollContent>
      ) : (
        <EmptyState
          icon="ticket-outline"
          title="No ticket to exchange"
          message="Every ticket of this order has been refunded."
        />
      )}
    </StepScreen>
  );
}
