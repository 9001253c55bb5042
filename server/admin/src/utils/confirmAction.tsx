import {Text} from '@mantine/core';
import {modals} from '@mantine/modals';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
}

/** Asks before a destructive action. */
export function confirmAction({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  ...options
}: Confirmation): void {
  modals.openConfirmModal({
    ...options,
    children: (
      <Text size="sm" c="dimmed">
        {message}
      </Text>
    ),
    labels: {confirm: confirmLabel, cancel: cancelLabel},
    confirmProps: {color: 'danger'},
    zIndex: 300,
  });
}

export function confirmDiscard(onDiscard: () => void): void {
  confirmAction({
    title: 'Discard changes?',
    message: 'What you entered hasn’t been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    onConfirm: onDiscard,
  });
}
