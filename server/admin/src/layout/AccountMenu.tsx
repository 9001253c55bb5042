import {Avatar, Menu} from '@mantine/core';
import {IconKey, IconLogout} from '@tabler/icons-react';
import {api} from '../api/client.ts';
import {ROLES} from '../auth/roles.ts';
import {usePasswordDialog} from '../auth/usePasswordDialog.tsx';
import {useSignOut} from '../auth/useSignOut.ts';
import {MenuButton} from './MenuButton.tsx';
import {useOrganization} from './scope.ts';

export function AccountMenu() {
  const {role} = useOrganization();
  const email = api.useQuery('get', '/auth/user').data?.email ?? '';
  const signOut = useSignOut();
  const password = usePasswordDialog();

  return (
    <>
      <Menu width="target" position="top">
        <Menu.Target>
          <MenuButton
            aria-label="Account"
            leading={<Avatar color="accent" name={email} size={36} />}
            label={email}
            caption={ROLES[role].label}
          />
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Item
            leftSection={<IconKey size={16} />}
            onClick={password.open}>
            {password.label}
          </Menu.Item>
          <Menu.Item leftSection={<IconLogout size={16} />} onClick={signOut}>
            Sign out
          </Menu.Item>
        </Menu.Dropdown>
      </Menu>
      {password.dialog}
    </>
  );
}
