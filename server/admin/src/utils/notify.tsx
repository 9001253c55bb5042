import {notifications} from '@mantine/notifications';
import {IconAlertTriangle, IconCheck} from '@tabler/icons-react';
import {getErrorMessage} from '../api/problems.ts';

export function notifySuccess(message: string): void {
  notifications.show({
    message,
    color: 'success',
    icon: <IconCheck size={16} />,
    withBorder: true,
    withCloseButton: false,
  });
}

export function notifyError(error: unknown): void {
  notifications.show({
    message: getErrorMessage(error),
    color: 'danger',
    icon: <IconAlertTriangle size={16} />,
    withBorder: true,
    autoClose: 10_000,
    closeButtonProps: {'aria-label': 'Dismiss'},
  });
}

/** Reports the result of an action that has no form to show it in. */
export function notifyOutcome(
  request: Promise<unknown>,
  successMessage: string,
): void {
  request.then(() => notifySuccess(successMessage), notifyError);
}
