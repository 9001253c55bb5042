import {useDisclosure} from '@mantine/hooks';
import {api} from '../api/client.ts';
import {PasswordDialog} from './PasswordDialog.tsx';

/** Returns the dialog to render, and the label and handler of the control that opens it. */
export function usePasswordDialog() {
  const [isOpen, {open, close}] = useDisclosure();
  const email = api.useQuery('get', '/auth/user').data?.email ?? '';
  const hasPassword = api.useQuery('get', '/auth/password').data?.isSet ?? true;
  return {
    label: hasPassword ? 'Change password' : 'Set a password',
    open,
    dialog: isOpen && (
      <PasswordDialog email={email} hasPassword={hasPassword} onClose={close} />
    ),
  };
}
