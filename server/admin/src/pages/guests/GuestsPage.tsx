import {Avatar, Group} from '@mantine/core';
import {IconUserStar} from '@tabler/icons-react';
import {api, type Schemas} from '../../api/client.ts';
import {AddButton} from '../../components/AddButton.tsx';
import {DataTable, type Column} from '../../components/DataTable.tsx';
import {EmptyState} from '../../components/EmptyState.tsx';
import {ItemMenu} from '../../components/ItemMenu.tsx';
import {Page} from '../../components/Page.tsx';
import {PrimaryCell} from '../../components/PrimaryCell.tsx';
import {QueryState} from '../../components/QueryState.tsx';
import {useEditor} from '../../hooks/useEditor.ts';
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

export default function GuestsPage() {
  const eventId = useEvent().id;
  const guests = api.useQuery('get', '/events/{eventId}/guests', {
    params: {path: {eventId}},
  });
  const deleteGuest = api.useMutation(
    'delete',
    '/events/{eventId}/settings/guests/{guestId}',
  );
  const editor = useEditor<Guest>();

  const columns: Column<Guest>[] = [
    {header: 'Guest', width: '32%', render: renderGuest},
    {
      header: 'Included in',
      render: guest => <TicketTypeBadges ids={guest.ticketTypeIds} />,
    },
    {
      header: 'Actions',
      isActions: true,
      render: guest => (
        <ItemMenu
          name={guest.name}
          onEdit={() => editor.openItem(guest)}
          onDelete={() =>
            deleteGuest.mutateAsync({
              params: {path: {eventId, guestId: guest.id}},
            })
          }
        />
      ),
    },
  ];
  const addButton = <AddButton label="New guest" onClick={editor.openNew} />;

  return (
    <Page
      title="Guests"
      description="Staff choose a guest in the app to find every ticket that includes them."
      actions={Boolean(guests.data?.items.length) && addButton}>
      <QueryState query={guests}>
        {({items}) => (
          <DataTable
            label="Guests"
            columns={columns}
            rows={items}
            getRowKey={({id}) => id}
            onRowClick={editor.openItem}
            empty={
              <EmptyState
                icon={IconUserStar}
                title="No guests yet"
                message="Add the performers, speakers or celebrities that buyers ask for by name."
                action={addButton}
              />
            }
          />
        )}
      </QueryState>
      {editor.isOpen && (
        <GuestDialog guest={editor.item} onClose={editor.close} />
      )}
    </Page>
  );
}
