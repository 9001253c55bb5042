import type {Refund} from '../../../api/generatedApi';
import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {Notice} from '../../../components/Notice';
import {RefundRow} from '../../../components/RefundRow';
import {RowGroup} from '../../../components/RowGroup';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {useIsOffline} from '../../../hooks/useIsOffline';
import {formatCount} from '../../../utils/text';

interface Props {
  amountCents: number;
  /** Newest first. */
  earlierRefunds: Refund[];
  onConfirm(): unknown;
  onCancel(): void;
}

/**
 * The idempotency key of an unanswered refund does not survive a restart, so
 * the server cannot tell its repeat from a new refund. The operator has to.
 */
export function RepeatRefundDialog({
  amountCents,
  earlierRefunds,
  ...handlers
}: Props) {
  const amount = useFormatMoney()(amountCents);
  const isOffline = useIsOffline();
  return (
    <ConfirmDialog
      {...handlers}
      title="Refund this order again?"
      message={`It already has ${formatCount(earlierRefunds.length, 'refund')}. Go on only if this ${amount} is a separate one.`}
      confirmLabel={`Refund another ${amount}`}
      isDestructive
      isConfirmDisabled={isOffline}>
      <RowGroup
        items={earlierRefunds}
        renderItem={refund => <RefundRow refund={refund} />}
      />
      {earlierRefunds.some(
        ({status, needsDecision}) => status === 'failed' && needsDecision,
      ) && (
        <Notice
          tone="warning"
          message="A supervisor can still retry a failed refund."
        />
      )}
    </ConfirmDialog>
  );
}
