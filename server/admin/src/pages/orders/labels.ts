import type {Schemas} from '../../api/client.ts';
import type {StatusStyle} from '../../components/StatusBadge.tsx';

export const ORDER_STATUSES: Record<Schemas['OrderStatus'], StatusStyle> = {
  paid: {label: 'Paid', tone: 'success'},
  partially_refunded: {label: 'Partly refunded', tone: 'warning'},
  refunded: {label: 'Refunded', tone: 'danger'},
  pending: {label: 'Awaiting payment', tone: 'accent'},
  failed: {label: 'Not paid', tone: 'neutral'},
};

export const TICKET_STATUSES: Record<Schemas['TicketStatus'], StatusStyle> = {
  valid: {label: 'Valid', tone: 'success'},
  checked_in: {label: 'Checked in', tone: 'accent'},
  refunded: {label: 'Refunded', tone: 'danger'},
  exchanged: {label: 'Exchanged', tone: 'neutral'},
};

export const PAYMENT_STATUSES: Record<Schemas['PaymentStatus'], StatusStyle> = {
  succeeded: {label: 'Succeeded', tone: 'success'},
  pending: {label: 'Pending', tone: 'accent'},
  failed: {label: 'Failed', tone: 'neutral'},
};

export const REFUND_STATUSES: Record<Schemas['RefundStatus'], StatusStyle> = {
  requested: {label: 'Awaiting approval', tone: 'warning'},
  approved: {label: 'Processing', tone: 'accent'},
  processed: {label: 'Processed', tone: 'success'},
  denied: {label: 'Denied', tone: 'neutral'},
  failed: {label: 'Failed', tone: 'danger'},
};

export const REFUND_KIND_LABELS: Record<Schemas['RefundKind'], string> = {
  refund: 'Refund',
  exchange_credit: 'Exchange credit',
  late_charge: 'Late charge returned',
};

export const CHANNEL_LABELS: Record<Schemas['OrderChannel'], string> = {
  box_office: 'Box office',
  online: 'Online',
};

export const METHOD_LABELS: Record<Schemas['PaymentMethod'], string> = {
  card_present: 'Card reader',
  manual_card: 'Manual entry',
  voucher: 'Voucher',
  external: 'Paid online',
};

/** "Visa •••• 4242", or null without a card. */
export function formatCard(card: {
  cardBrand: string | null;
  cardLast4: string | null;
}): string | null {
  return card.cardLast4 && `${card.cardBrand ?? 'Card'} •••• ${card.cardLast4}`;
}
