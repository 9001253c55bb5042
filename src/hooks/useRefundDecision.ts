import {useState} from 'react';
import type {RefundDestination} from '../api/generatedApi';
import {
  useApproveRefundMutation,
  useDenyRefundMutation,
  useRetryRefundMutation,
} from '../features/refunds/refundsApi';
import {useIdempotentRequest} from './useIdempotentRequest';

/** A destination as the type retries a failed refund there. */
export type Decision =
  | {type: 'approve'}
  | {type: 'deny'; note: string}
  | {type: RefundDestination; confirmedLaterRefundsCents?: number};

export function useRefundDecision(refundId: string) {
  const [approveRefund] = useApproveRefundMutation();
  const [denyRefund] = useDenyRefundMutation();
  const [retryRefund] = useRetryRefundMutation();
  const sendRequest = useIdempotentRequest();
  const [state, setState] = useState<{
    pendingType?: Decision['type'];
    error?: unknown;
  }>({});

  function callEndpoint(decision: Decision, idempotencyKey: string) {
    const target = {refundId, 'idempotency-key': idempotencyKey};
    switch (decision.type) {
      case 'approve':
        return approveRefund(target);
      case 'deny':
        return denyRefund({...target, denialRequest: {note: decision.note}});
      default:
        return retryRefund({
          ...target,
          refundRetryRequest: {
            destination: decision.type,
            confirmedLaterRefundsCents: decision.confirmedLaterRefundsCents,
          },
        });
    }
  }

  /** Resolves to true when the server has saved `decision`. */
  async function sendDecision(decision: Decision): Promise<boolean> {
    setState({pendingType: decision.type});
    const {error} = await sendRequest(JSON.stringify(decision), async key =>
      callEndpoint(decision, key),
    );
    setState({error});
    return !error;
  }

  return {...state, sendDecision, clearError: () => setState({})};
}
