import {Badge, Menu} from '@mantine/core';
import {IconCheck} from '@tabler/icons-react';
import {Link, useMatch} from 'react-router';
import type {Schemas} from '../api/client.ts';
import {formatTimezone} from '../utils/format.ts';
import {MenuButton} from './MenuButton.tsx';
import {getEventPath, useOrganization} from './scope.ts';

interface EventMenuProps {
  current: Schemas['EventSettings'];
  onNavigate: () => void;
}

/** Opens the same page of another event. */
export function EventMenu({current, onNavigate}: EventMenuProps) {
  const {organizationId, events} = useOrganization();
  const match = useMatch(
    '/organizations/:organizationId/events/:eventId/:page/*',
  );

  return (
    <Menu width="target">
      <Menu.Target>
        <MenuButton
          data-bordered
          aria-label={`Event: ${current.name}`}
          label={current.name}
          caption={
            current.isArchived ? 'Archived' : formatTimezone(current.timezone)
          }
        />
      </Menu.Target>
      <Menu.Dropdown mah={400} style={{overflowY: 'auto'}}>
        <Menu.Label>Events</Menu.Label>
        {events.map(({id, name, isArchived}) => (
          <Menu.Item
            key={id}
            component={Link}
            to={getEventPath(organizationId, id, match?.params.page)}
            onClick={onNavigate}
            rightSection={
              id === current.id ? (
                <IconCheck size={16} />
              ) : (
                isArchived && <Badge color="neutral">Archived</Badge>
              )
            }>
            {name}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
