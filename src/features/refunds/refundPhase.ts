import type {Refund} from '../../api/generatedApi';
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

export const REFUND_BADGES: Record<RefundPhase, {label: string; tone: Tone}> = {
  requested: {label: 'Awaiting supervisor', tone: 'warning'},
  sending: {label: 'Sending', tone: 'accent'},
  accepted: {label: 'With the bank', tone: 'accent'},
  processed: {label: 'Refunded', tone: 'success'},
  denied: {label: 'Denied', tone: 'neutral'},
  failed: {label: 'Failed', tone: 'danger'},
};

/** True while an approver or the processor can still change the refund. */
export function isOpenRefund(refund: Refund): boolean {
  return refund.needsDecision || refund.status === 'approved';
}
