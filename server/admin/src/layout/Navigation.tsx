import {NavLink, Stack, Text} from '@mantine/core';
import {NavLink as RouterNavLink} from 'react-router';
import {listPermittedPages, type ConsolePage} from '../pages/pages.ts';
import {EventMenu} from './EventMenu.tsx';
import {getEventPath, getOrganizationPath, useOrganization} from './scope.ts';
import {useSelectedEvent} from './useSelectedEvent.ts';

export function Navigation({onNavigate}: {onNavigate: () => void}) {
  const {organizationId, permissions} = useOrganization();
  const event = useSelectedEvent();

  function renderLinks(
    scope: ConsolePage['scope'],
    getPath: (page: string) => string,
  ) {
    return listPermittedPages(scope, permissions).map(
      ({path, link}) =>
        link && (
          <NavLink
            key={path}
            component={RouterNavLink}
            to={getPath(path)}
            end={path === 'events'}
            label={link.label}
            leftSection={<link.icon size={18} />}
            onClick={onNavigate}
            py={6}
            bd={0}
          />
        ),
    );
  }

  return (
    <Stack gap="lg" px="sm">
      {event && (
        <Stack gap={2}>
          <EventMenu current={event} onNavigate={onNavigate} />
          <Stack gap={2} mt={6}>
            {renderLinks('event', page =>
              getEventPath(organizationId, event.id, page),
            )}
          </Stack>
        </Stack>
      )}
      <Stack gap={2}>
        <Text className="overline" px="sm" mb={4}>
          Organization
        </Text>
        {renderLinks('organization', page =>
          getOrganizationPath(organizationId, page),
        )}
      </Stack>
    </Stack>
  );
}
