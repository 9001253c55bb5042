import type {OrderStatus} from '../api/generatedApi';
import type {Tone} from '../styles';
import {Badge} from './Badge';

export const ORDER_BADGES: Record<OrderStatus, {label: string; tone: Tone}> = {
  pending: {label: 'Unpaid', tone: 'accent'},
  paid: {label: 'Paid', tone: 'success'},
  partially_refunded: {label: 'Partly refunded', tone: 'warning'},
  refunded: {label: 'Refunded', tone: 'neutral'},
  failed: {label: 'Not completed', tone: 'danger'},
};

export function OrderStatusBadge({status}: {status: OrderStatus}) {
  return <Badge {...ORDER_BADGES[status]} isUppercase />;
}
