import type {Schemas} from '../../api/client.ts';
import type {StatusStyle} from '../../components/StatusBadge.tsx';

export const AUDIT_ACTIONS: Record<Schemas['AuditAction'], StatusStyle> = {
  sale: {label: 'Sale', tone: 'success'},
  refund: {label: 'Refund', tone: 'warning'},
  exchange: {label: 'Exchange', tone: 'accent'},
  checkin: {label: 'Check-in', tone: 'accent'},
  checkin_undo: {label: 'Check-in undone', tone: 'warning'},
  order_creation: {label: 'Order created', tone: 'neutral'},
  order_cancellation: {label: 'Order cancelled', tone: 'neutral'},
  order_expiry: {label: 'Order expired', tone: 'neutral'},
  payment_intent: {label: 'Payment started', tone: 'neutral'},
  payment_confirmation: {label: 'Card entered', tone: 'neutral'},
  payment_success: {label: 'Payment succeeded', tone: 'neutral'},
  payment_cancellation: {label: 'Payment cancelled', tone: 'neutral'},
  payment_failure: {label: 'Payment failed', tone: 'danger'},
  late_charge: {label: 'Late charge', tone: 'danger'},
  refund_request: {label: 'Refund requested', tone: 'neutral'},
  refund_approval: {label: 'Refund approved', tone: 'neutral'},
  refund_denial: {label: 'Refund denied', tone: 'danger'},
  refund_pending: {label: 'Refund sent to bank', tone: 'neutral'},
  refund_retry: {label: 'Refund retried', tone: 'neutral'},
  refund_failure: {label: 'Refund failed', tone: 'danger'},
  exchange_request: {label: 'Exchange started', tone: 'neutral'},
  exchange_cancellation: {label: 'Exchange cancelled', tone: 'neutral'},
  exchange_expiry: {label: 'Exchange expired', tone: 'neutral'},
  email_request: {label: 'E-mail requested', tone: 'neutral'},
  voucher_void: {label: 'Voucher voided', tone: 'danger'},
  settings_change: {label: 'Settings changed', tone: 'accent'},
  import: {label: 'Imported', tone: 'accent'},
};

/** "ticket_type_updated" is "Ticket type updated". */
function formatChange(change: string): string {
  const text = change.replaceAll('_', ' ');
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** One line about an entry, from the keys that its payload may have. */
export function describeEntry({payload}: Schemas['AuditLogEntry']): string {
  const {change, name, code, email, fileName, note} = payload;
  const details = note ? [note] : [name ?? code ?? email ?? fileName];
  return [typeof change === 'string' && formatChange(change), ...details]
    .filter(detail => typeof detail === 'string')
    .join(': ');
}
