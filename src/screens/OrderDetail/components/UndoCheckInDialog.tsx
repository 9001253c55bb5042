import type {Ticket} from '../../../api/generatedApi';
import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {ErrorNotice} from '../../../components/ErrorNotice';
import {useUndoCheckInMutation} from '../../../features/orders/ordersApi';
import {useIsOffline} from '../../../hooks/useIsOffline';

interface Props {
  ticket: Ticket;
  onClose(): void;
}

export function UndoCheckInDialog({ticket, onClose}: Props) {
  const isOffline = useIsOffline();
  const [undoCheckIn, {isLoading, error}] = useUndoCheckInMutation();

  async function confirmUndo() {
    const result = await undoCheckIn({ticketId: ticket.id});
    if (!result.error) {
      onClose();
    }
  }

  return (
    <ConfirmDialog
      title="Undo this check-in?"
      message={`${ticket.holderName ?? ticket.ticketTypeName} can then be checked in again.`}
      confirmLabel="Undo check-in"
      isDestructive
      isLoading={isLoading}
      isConfirmDisabled={isOffline}
      onConfirm={confirmUndo}
      onCancel={onClose}>
      <ErrorNotice error={error} />
    </ConfirmDialog>
  );
}
