import type {AuditAction, HistoryEntry, Ticket} from '../../api/generatedApi';
import type {Tone} from '../../styles';
import {formatCount} from '../../utils/text';

interface Subjects {
  /** The holder or type of the entry's ticket. */
  ticket: string;
  /** "3 tickets" */
  tickets: string;
}

interface Description {
  title: string;
  tone: Tone;
}

function describeActions({
  ticket,
  tickets,
}: Subjects): Record<AuditAction, Description> {
  return {
    order_creation: {title: `Reserved ${tickets}`, tone: 'neutral'},
    order_cancellation: {title: 'Order cancelled', tone: 'danger'},
    order_expiry: {title: 'Order expired unpaid', tone: 'danger'},
    sale: {title: `Sold ${tickets}`, tone: 'accent'},
    import: {title: 'Imported from online sales', tone: 'accent'},
    payment_intent: {title: 'Payment started', tone: 'neutral'},
    payment_confirmation: {title: 'Card details entered', tone: 'neutral'},
    payment_cancellation: {title: 'Asked to cancel a payment', tone: 'neutral'},
    payment_success: {title: 'Payment received', tone: 'neutral'},
    payment_failure: {title: 'Payment not completed', tone: 'danger'},
    late_charge: {
      title: 'Card charged after the payment ended',
      tone: 'warning',
    },
    checkin: {title: `${ticket} checked in`, tone: 'success'},
    checkin_undo: {title: `Check-in undone for ${ticket}`, tone: 'warning'},
    refund_request: {title: 'Refund requested', tone: 'warning'},
    refund_approval: {title: 'Refund approved', tone: 'neutral'},
    refund_denial: {title: 'Refund denied', tone: 'danger'},
    refund_retry: {title: 'Refund tried again', tone: 'neutral'},
    refund_pending: {title: 'Refund started', tone: 'neutral'},
    refund: {title: 'Refunded', tone: 'warning'},
    refund_failure: {title: 'Refund failed', tone: 'danger'},
    exchange_request: {title: 'Exchange started', tone: 'neutral'},
    exchange_cancellation: {title: 'Exchange cancelled', tone: 'neutral'},
    exchange_expiry: {title: 'Exchange expired unpaid', tone: 'neutral'},
    exchange: {title: 'Ticket exchanged', tone: 'accent'},
    email_request: {title: 'E-mail sent', tone: 'neutral'},
    voucher_void: {title: 'Voucher voided', tone: 'danger'},
    settings_change: {title: 'Settings changed', tone: 'neutral'},
  };
}

export function describeHistoryEntry(
  {action, ticketId, ticketCount}: HistoryEntry,
  orderTickets: readonly Ticket[],
): Description {
  const ticket = orderTickets.find(({id}) => id === ticketId);
  const descriptions = describeActions({
    ticket: ticket?.holderName ?? ticket?.ticketTypeName ?? 'Ticket',
    tickets: ticketCount ? formatCount(ticketCount, 'ticket') : 'tickets',
  });
  // A newer server can send an action that this build does not know.
  return descriptions[action] ?? {title: 'Order updated', tone: 'neutral'};
}
