import type {Refund, RefundPart} from '../api/generatedApi';
import {describeShare} from '../features/refunds/refundLabels';
import {useFormatMoney} from '../hooks/useFormatMoney';
import {AmountRow} from './AmountRow';
import {IconTile} from './IconTile';
import {RowGroup} from './RowGroup';

const STATUS_LABELS: Record<RefundPart['status'], string> = {
  queued: 'Not sent yet',
  pending: 'With the bank',
  succeeded: 'Refunded',
  failed: 'Failed',
  cancelled: 'Not refunded',
};

/** One row per card and voucher that `refund` pays. A refund of free tickets has none. */
export function RefundParts({refund}: {refund: Refund}) {
  const formatMoney = useFormatMoney();

  function renderPart(part: RefundPart) {
    const isCard = part.destination === 'card';
    return (
      <AmountRow
        leading={
          <IconTile
            icon={isCard ? 'credit-card-outline' : 'gift-outline'}
            tone={part.status === 'failed' ? 'danger' : 'accent'}
          />
        }
        title={describeShare(part)}
        caption={STATUS_LABELS[part.status]}
        amount={formatMoney(part.amountCents)}
      />
    );
  }

  return (
    refund.parts.length > 0 && (
      <RowGroup items={refund.parts} renderItem={renderPart} />
    )
  );
}
