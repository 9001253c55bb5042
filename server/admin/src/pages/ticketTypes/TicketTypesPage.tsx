import {Badge, Progress, Stack, Text} from '@mantine/core';
import {IconTicket} from '@tabler/icons-react';
import {api, type Schemas} from '../../api/client.ts';
import {CatalogPage} from '../../components/CatalogPage.tsx';
import type {Column} from '../../components/DataTable.tsx';
import type {ItemActions} from '../../components/ItemMenu.tsx';
import {Money} from '../../components/Money.tsx';
import {PrimaryCell} from '../../components/PrimaryCell.tsx';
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

const COLUMNS: Column<TicketType>[] = [
  {header: 'Ticket type', render: renderName},
  {header: 'Status', render: renderStatus},
  {header: 'Sold', width: 200, render: renderSold},
  {
    header: 'Price',
    align: 'right',
    render: ({priceCents}) => <Money cents={priceCents} />,
  },
];

export default function TicketTypesPage() {
  const eventId = useEvent().id;
  const ticketTypes = useTicketTypes();
  const updateArchived = api.useMutation(
    'put',
    '/events/{eventId}/settings/ticket-types/{ticketTypeId}/archive-state',
  );
  const deleteTicketType = api.useMutation(
    'delete',
    '/events/{eventId}/settings/ticket-types/{ticketTypeId}',
  );

  function getActions(ticketType: TicketType): ItemActions {
    const params = {path: {eventId, ticketTypeId: ticketType.id}};
    return {
      name: ticketType.name,
      archive: {
        isArchived: ticketType.isArchived,
        setArchived: isArchived =>
          updateArchived.mutateAsync({params, body: {isArchived}}),
      },
      onDelete:
        ticketType.soldCount > 0
          ? undefined
          : () => deleteTicketType.mutateAsync({params}),
    };
  }

  return (
    <CatalogPage
      title="Ticket types"
      description="Archiving takes a ticket type off sale. Tickets already sold stay valid."
      addLabel="New ticket type"
      empty={{
        icon: IconTicket,
        title: 'No ticket types yet',
        message: 'Staff can open this event in the app once it has one.',
      }}
      query={ticketTypes}
      columns={COLUMNS}
      getActions={getActions}
      renderDialog={(ticketType, onClose) => (
        <TicketTypeDialog ticketType={ticketType} onClose={onClose} />
      )}
    />
  );
}
