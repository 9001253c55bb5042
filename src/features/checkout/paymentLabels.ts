import type {AppliedPromo, Order, Payment} from '../../api/generatedApi';

export function describeCard({
  cardBrand,
  cardLast4,
}: Pick<Payment, 'cardBrand' | 'cardLast4'>): string {
  return cardLast4 ? `${cardBrand ?? 'Card'} •••• ${cardLast4}` : 'Card';
}

/** "Visa •••• 4242", or "Voucher K7MP4QX9". */
export function describePayment(payment: Payment): string {
  const {method, voucherCode, cardLast4} = payment;
  if (method === 'voucher') {
    return voucherCode ? `Voucher ${voucherCode}` : 'Voucher';
  }
  return method === 'external' && !cardLast4
    ? 'Paid elsewhere'
    : describeCard(payment);
}

/** "10% off", or "$5.00 off". */
export function describePromo(
  {kind, value}: AppliedPromo,
  formatMoney: (cents: number) => string,
): string {
  return `${kind === 'percent' ? `${value}%` : formatMoney(value)} off`;
}

/** "Order 7K4M-2QX9 · Visa •••• 4242", for the sale or for one exchange. */
export function describeTenders(order: Order, exchangeId: string | null) {
  const tenders = (order.billing?.payments ?? [])
    .filter(payment => payment.exchangeId === exchangeId)
    .filter(payment => payment.status === 'succeeded')
    .map(describePayment);
  const separator = tenders.length > 1 ? '\n' : ' · ';
  return [`Order ${order.number}`, ...tenders].join(separator);
}
