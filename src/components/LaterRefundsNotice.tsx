import type {Refund} from '../api/generatedApi';
import {describeLaterRefunds} from '../features/refunds/refundLabels';
import {useFormatMoney} from '../hooks/useFormatMoney';
import {Notice} from './Notice';

/** Warns an approver that another refund may have replaced the failed `refund`. */
export function LaterRefundsNotice({refund}: {refund: Refund}) {
  const formatMoney = useFormatMoney();
  if (!refund.needsDecision || refund.laterRefundsCents === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message={`${describeLaterRefunds(refund, formatMoney)} If that covered this one, dismiss it.`}
    />
  );
}
