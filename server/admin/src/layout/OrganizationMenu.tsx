import {Menu} from '@mantine/core';
import {IconCheck} from '@tabler/icons-react';
import {Link} from 'react-router';
import {Logo} from '../components/Logo.tsx';
import {MenuButton} from './MenuButton.tsx';
import {getOrganizationPath, useOrganization} from './scope.ts';
import {useConsoleMemberships} from './useConsoleMemberships.ts';

export function OrganizationMenu() {
  const current = useOrganization();
  const {data: memberships = []} = useConsoleMemberships();

  return (
    <Menu width="target">
      <Menu.Target>
        <MenuButton
          aria-label={`Organization: ${current.organizationName}`}
          leading={<Logo size={36} />}
          label={current.organizationName}
          caption="Foyer console"
        />
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Label>Organizations</Menu.Label>
        {memberships.map(({organizationId, organizationName}) => (
          <Menu.Item
            key={organizationId}
            component={Link}
            to={getOrganizationPath(organizationId)}
            rightSection={
              organizationId === current.organizationId && (
                <IconCheck size={16} />
              )
            }>
            {organizationName}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
