import type {Payment} from '../../modules/payments/schemas.ts';
import type {Quote} from '../../modules/pricing/schemas.ts';
import {formatRate} from '../formatting.ts';
import type {AdjustmentRow, ReceiptLineRow} from '../queries.ts';

export interface AmountRow {
  label: string;
  amountCents: number;
}

const ADJUSTMENT_LABELS: Record<AdjustmentRow['kind'], string> = {
  exchange_collection: 'Paid for an exchange',
  exchange_credit: 'Exchange credit',
  refund: 'Refund',
};

export function listLineRows(lines: ReceiptLineRow[]): AmountRow[] {
  return lines.map(({quantity, ticketTypeName, amountCents}) => ({
    label: `${quantity} × ${ticketTypeName}`,
    amountCents,
  }));
}

/** These rows add up to the total. */
export function listChargeRows(totals: Quote): AmountRow[] {
  const {promo, taxMode, taxRatePpm} = totals;
  const optionalRows = [
    {
      label: promo ? `Promo ${promo.code}` : 'Discount',
      amountCents: -totals.discountCents,
    },
    {label: 'Service fee', amountCents: totals.serviceFeeCents},
    {label: 'Processing fee', amountCents: totals.processingFeeCents},
    {
      label: taxMode === 'additive' ? `Tax (${formatRate(taxRatePpm)})` : 'Tax',
      amountCents: taxMode === 'inclusive' ? 0 : totals.taxCents,
    },
  ];
  return [
    {label: 'Subtotal', amountCents: totals.subtotalCents},
    ...optionalRows.filter(row => row.amountCents !== 0),
  ];
}

export function listIncludedTaxRows({
  taxMode,
  taxRatePpm,
  taxCents,
}: Quote): AmountRow[] {
  return taxMode === 'inclusive'
    ? [
        {
          label: `Includes tax (${formatRate(taxRatePpm)})`,
          amountCents: taxCents,
        },
      ]
    : [];
}

/** A voucher's code is left out: a receipt gets forwarded, and a balance may remain. */
function describePayment({method, cardBrand, cardLast4}: Payment): string {
  if (method === 'voucher') {
    return 'Paid by voucher';
  }
  if (method === 'external') {
    return 'Paid online';
  }
  return `Paid by ${cardBrand ?? 'card'}${cardLast4 ? ` •••• ${cardLast4}` : ''}`;
}

export function listPaymentRows(payments: Payment[]): AmountRow[] {
  return payments
    .filter(({status, exchangeId}) => status === 'succeeded' && !exchangeId)
    .map(payment => ({
      label: describePayment(payment),
      amountCents: payment.amountCents,
    }));
}

export function listAdjustmentRows(adjustments: AdjustmentRow[]): AmountRow[] {
  return adjustments.map(({kind, isToCard, amountCents}) => {
    const destination =
      amountCents < 0 ? ` to ${isToCard ? 'card' : 'voucher'}` : '';
    return {label: ADJUSTMENT_LABELS[kind] + destination, amountCents};
  });
}
