import {selectCart, selectTicketCount} from '../features/cart/cartSlice';
import {useAppSelector} from '../redux/hooks';
import {formatCount} from '../utils/text';
import {ConfirmDialog, type ConfirmDialogProps} from './ConfirmDialog';

type Props = Pick<
  ConfirmDialogProps,
  'title' | 'confirmLabel' | 'onConfirm' | 'onCancel'
>;

/** Confirms an action that clears the cart as a side effect. */
export function ClearCartDialog(props: Props) {
  const ticketCount = useAppSelector(selectTicketCount);
  const {checkout} = useAppSelector(selectCart);
  const warning = checkout
    ? ' A payment was started for it: check its result before charging again.'
    : '';
  return (
    <ConfirmDialog
      {...props}
      message={`This clears the cart, which holds ${formatCount(ticketCount, 'ticket')}.${warning}`}
      cancelLabel="Keep cart"
      isDestructive
    />
  );
}
