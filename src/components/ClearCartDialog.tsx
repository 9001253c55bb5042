import {selectClearCartWarning} from '../features/cart/cartWarning';
import {useAppSelector} from '../redux/hooks';
import {ConfirmDialog, type ConfirmDialogProps} from './ConfirmDialog';

type Props = Pick<
  ConfirmDialogProps,
  'title' | 'confirmLabel' | 'onConfirm' | 'onCancel'
>;

/** Confirms an action that clears the cart as a side effect. */
export function ClearCartDialog(props: Props) {
  const warning = useAppSelector(selectClearCartWarning);
  return (
    <ConfirmDialog
      {...props}
      message={warning}
      cancelLabel="Keep cart"
      isDestructive
    />
  );
}
