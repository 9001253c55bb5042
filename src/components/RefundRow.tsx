import type {Refund} from '../api/generatedApi';
import {
  describeDestination,
  describeRefundSubject,
} from '../features/refunds/refundLabels';
import {getRefundBadge} from '../features/refunds/refundPhase';
import {useFormatMoney} from '../hooks/useFormatMoney';
import {formatEventTimestamp} from '../utils/eventTime';
import {AmountRow} from './AmountRow';
import {Badge} from './Badge';

interface Props {
  refund: Refund;
  hasChevron?: boolean;
}

export function RefundRow({refund, hasChevron}: Props) {
  const formatMoney = useFormatMoney();
  const destination = [describeDestination(refund), refund.voucherCode]
    .filter(Boolean)
    .join(' ');
  return (
    <AmountRow
      title={describeRefundSubject(refund)}
      caption={`${destination} · ${formatEventTimestamp(refund.createdAt)}`}
      badge={<Badge {...getRefundBadge(refund)} isUppercase />}
      amount={formatMoney(refund.amountCents)}
      amountColor={refund.acceptedAt ? 'text' : 'textSecondary'}
      hasChevron={hasChevron}
    />
  );
}
