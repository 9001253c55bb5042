import type {OrderRefunds, Refund} from '../../api/generatedApi';
import type {Tone} from '../../styles';

/** A refund's status, with `approved` split by whether the processor has accepted it. */
export type RefundPhase =
  'requested' | 'sending' | 'accepted' | 'processed' | 'denied' | 'failed';

export function getRefundPhase({status, acceptedAt}: Refund): RefundPhase {
  if (status === 'approved') {
    return acceptedAt ? 'accepted' : 'sending';
  }
  return status;
}

const REFUND_BADGES: Record<RefundPhase, {label: string; tone: Tone}> = {
  requested: {label: 'Awaiting supervisor', tone: 'warning'},
  sending: {label: 'Sending', tone: 'accent'},
  accepted: {label: 'With the bank', tone: 'accent'},
  processed: {label: 'Refunded', tone: 'success'},
  denied: {label: 'Denied', tone: 'neutral'},
  failed: {label: 'Failed', tone: 'danger'},
};

/** True when one part failed and another was paid. */
export function isPartlyFailed(refund: Refund): boolean {
  return refund.status === 'failed' && refund.failedCents < refund.amountCents;
}

export function getRefundBadge(refund: Refund): {label: string; tone: Tone} {
  const badge = REFUND_BADGES[getRefundPhase(refund)];
  return isPartlyFailed(refund) ? {...badge, label: 'Partly failed'} : badge;
}

/** The amount that the status is about: for a failed refund, only the failed parts. */
export function getStatusAmountCents(refund: Refund): number {
  return refund.status === 'failed' ? refund.failedCents : refund.amountCents;
}

/** True while an approver or the processor can still change the refund. */
export function isOpenRefund(refund: Refund): boolean {
  return refund.needsDecision || refund.status === 'approved';
}

/** The refunds by staff that have returned money or still can, newest first. */
export function listEarlierRefunds({refunds}: OrderRefunds): Refund[] {
  return refunds
    .filter(({kind, amountCents}) => kind === 'refund' && amountCents > 0)
    .filter(
      refund =>
        refund.status === 'processed' ||
        isOpenRefund(refund) ||
        isPartlyFailed(refund),
    )
    .reverse();
}
