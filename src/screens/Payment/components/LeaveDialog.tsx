import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {leaveRequested} from '../../../features/checkout/paymentSlice';
import type {PaymentState} from '../../../features/checkout/paymentState';
import {
  getVoucherPaidCents,
  isCancelledOnLeave,
} from '../../../features/checkout/paymentStep';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {useAppDispatch} from '../../../redux/hooks';

interface Props {
  state: PaymentState;
  onClose(): void;
}

export function LeaveDialog({state, onClose}: Props) {
  const dispatch = useAppDispatch();
  const formatMoney = useFormatMoney();
  const voucherCents = isCancelledOnLeave(state)
    ? getVoucherPaidCents(state.snapshot)
    : 0;
  const sentences = [
    voucherCents > 0 &&
      `${formatMoney(voucherCents)} goes back to the voucher.`,
    'If a card was already charged, you’ll get the receipt instead.',
    state.isCartOrder && 'The cart is kept.',
  ];

  return (
    <ConfirmDialog
      title="Cancel this payment?"
      message={sentences.filter(Boolean).join(' ')}
      confirmLabel="Cancel and go back"
      cancelLabel="Continue payment"
      isDestructive
      onConfirm={() => {
        onClose();
        dispatch(leaveRequested());
      }}
      onCancel={onClose}
    />
  );
}
