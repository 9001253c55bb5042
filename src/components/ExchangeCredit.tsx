import type {Exchange} from '../api/generatedApi';
import {describeRefundFailure} from '../features/refunds/refundLabels';
import {Notice} from './Notice';
import {RefundParts} from './RefundParts';
import {VoucherCodeCard} from './VoucherCodeCard';

/** Where an exchange's credit went, and nothing without a credit. */
export function ExchangeCredit({exchange: {credit}}: {exchange: Exchange}) {
  if (!credit) {
    return null;
  }
  return (
    <>
      {credit.status === 'failed' && (
        <Notice
          tone="danger"
          message={`The credit failed. ${describeRefundFailure(credit)} A supervisor can retry it or issue a voucher in Approvals.`}
        />
      )}
      <VoucherCodeCard refund={credit} />
      <RefundParts refund={credit} />
    </>
  );
}
