import {Avatar, Group} from '@mantine/core';
import {IconUserStar} from '@tabler/icons-react';
import {api, type Schemas} from '../../api/client.ts';
import {CatalogPage} from '../../components/CatalogPage.tsx';
import type {Column} from '../../components/DataTable.tsx';
import type {ItemActions} from '../../components/ItemMenu.tsx';
import {PrimaryCell} from '../../components/PrimaryCell.tsx';
import {useEvent} from '../../layout/scope.ts';
import {TicketTypeBadges} from '../ticketTypes/TicketTypeBadges.tsx';
import {GuestDialog} from './GuestDialog.tsx';

type Guest = Schemas['Guest'];

function renderGuest({name, photoUrl}: Guest) {
  return (
    <Group gap="sm" wrap="nowrap">
      <Avatar
        src={photoUrl}
        name={name}
        alt=""
        color="accent"
        radius="md"
        size={40}
      />
      <PrimaryCell title={name} />
    </Group>
  );
}

const COLUMNS: Column<Guest>[] = [
  {header: 'Guest', width: '32%', render: renderGuest},
  {
    header: 'Included in',
    render: guest => <TicketTypeBadges ids={guest.ticketTypeIds} />,
  },
];

export default function GuestsPage() {
  const eventId = useEvent().id;
  const guests = api.useQuery('get', '/events/{eventId}/guests', {
    params: {path: {eventId}},
  });
  const deleteGuest = api.useMutation(
    'delete',
    '/events/{eventId}/settings/guests/{guestId}',
  );

  function getActions({id: guestId, name}: Guest): ItemActions {
    const params = {path: {eventId, guestId}};
    return {name, onDelete: () => deleteGuest.mutateAsync({params})};
  }

  return (
    <CatalogPage
      title="Guests"
      description="Staff choose a guest in the app to find every ticket that includes them."
      addLabel="New guest"
      empty={{
        icon: IconUserStar,
        title: 'No guests yet',
        message:
          'Add the performers, speakers or celebrities that buyers ask for by name.',
      }}
      query={guests}
      columns={COLUMNS}
      getActions={getActions}
      renderDialog={(guest, onClose) => (
        <GuestDialog guest={guest} onClose={onClose} />
      )}
    />
  );
}
