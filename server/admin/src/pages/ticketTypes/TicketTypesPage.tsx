import {Badge, Progress, Stack, Text} from '@mantine/core';
import {IconTicket} from '@tabler/icons-react';
import {api, type Schemas} from '../../api/client.ts';
import {AddButton} from '../../components/AddButton.tsx';
import {DataTable, type Column} from '../../components/DataTable.tsx';
import {EmptyState} from '../../components/EmptyState.tsx';
import {ItemMenu} from '../../components/ItemMenu.tsx';
import {Money} from '../../components/Money.tsx';
import {Page} from '../../components/Page.tsx';
import {PrimaryCell} from '../../components/PrimaryCell.tsx';
import {QueryState} from '../../components/QueryState.tsx';
import {useEditor} from '../../hooks/useEditor.ts';
import {useEvent} from '../../layout/scope.ts';
import {formatNumber} from '../../utils/format.ts';
import {TicketTypeDialog} from './TicketTypeDialog.tsx';
import {useTicketTypes} from './useTicketTypes.ts';

type TicketType = Schemas['TicketTypeSettings'];

function renderName({name, category, requiresHolder, waiverUrl}: TicketType) {
  const details = [
    category,
    requiresHolder && 'Holder name',
    waiverUrl && 'Waiver',
  ];
  return (
    <PrimaryCell title={name} caption={details.filter(Boolean).join(' · ')} />
  );
}

function renderStatus({isArchived, stock, soldCount}: TicketType) {
  if (isArchived) {
    return <Badge color="neutral">Archived</Badge>;
  }
  return stock === soldCount ? (
    <Badge color="warning">Sold out</Badge>
  ) : (
    <Badge color="success">On sale</Badge>
  );
}

function renderSold({soldCount, stock}: TicketType) {
  return (
    <Stack gap={4}>
      <span>
        {formatNumber(soldCount)}{' '}
        <Text span inherit c="dimmed">
          {stock === null ? '· no limit' : `of ${formatNumber(stock)}`}
        </Text>
      </span>
      {stock !== null && (
        <Progress
          aria-label="Share of stock sold"
          size={4}
          value={stock === 0 ? 100 : (soldCount / stock) * 100}
        />
      )}
    </Stack>
  );
}

export default function TicketTypesPage() {
  const eventId = useEvent().id;
  const ticketTypes = useTicketTypes();
  const editor = useEditor<TicketType>();
  const updateArchived = api.useMutation(
    'put',
    '/events/{eventId}/settings/ticket-types/{ticketTypeId}/archive-state',
  );
  const deleteTicketType = api.useMutation(
    'delete',
    '/events/{eventId}/settings/ticket-types/{ticketTypeId}',
  );

  function renderActions(ticketType: TicketType) {
    const params = {path: {eventId, ticketTypeId: ticketType.id}};
    return (
      <ItemMenu
        name={ticketType.name}
        onEdit={() => editor.openItem(ticketType)}
        archive={{
          isArchived: ticketType.isArchived,
          setArchived: isArchived =>
            updateArchived.mutateAsync({params, body: {isArchived}}),
        }}
        onDelete={
          ticketType.soldCount > 0
            ? undefined
            : () => deleteTicketType.mutateAsync({params})
        }
      />
    );
  }

  const columns: Column<TicketType>[] = [
    {header: 'Ticket type', render: renderName},
    {header: 'Status', render: renderStatus},
    {header: 'Sold', width: 200, render: renderSold},
    {
      header: 'Price',
      align: 'right',
      render: ({priceCents}) => <Money cents={priceCents} />,
    },
    {header: 'Actions', isActions: true, render: renderActions},
  ];
  const addButton = (
    <AddButton label="New ticket type" onClick={editor.openNew} />
  );

  return (
    <Page
      title="Ticket types"
      description="Archiving takes a ticket type off sale. Tickets already sold stay valid."
      actions={Boolean(ticketTypes.data?.items.length) && addButton}>
      <QueryState query={ticketTypes}>
        {({items}) => (
          <DataTable
            label="Ticket types"
            columns={columns}
            rows={items}
            getRowKey={({id}) => id}
            onRowClick={editor.openItem}
            empty={
              <EmptyState
                icon={IconTicket}
                title="No ticket types yet"
                message="Staff can open this event in the app once it has one."
                action={addButton}
              />
            }
          />
        )}
      </QueryState>
      {editor.isOpen && (
        <TicketTypeDialog ticketType={editor.item} onClose={editor.close} />
      )}
    </Page>
  );
}
