import {Badge, Button} from '@mantine/core';
import {IconCalendarEvent, IconPlus} from '@tabler/icons-react';
import {Link, useNavigate} from 'react-router';
import type {Schemas} from '../../api/client.ts';
import {DataTable, type Column} from '../../components/DataTable.tsx';
import {EmptyState} from '../../components/EmptyState.tsx';
import {Page} from '../../components/Page.tsx';
import {PrimaryCell} from '../../components/PrimaryCell.tsx';
import {RowLink} from '../../components/RowLink.tsx';
import {useOrganization, usePermission} from '../../layout/scope.ts';
import {formatNumber, formatTimezone} from '../../utils/format.ts';
import {PROCESSOR_LABELS} from '../processorAccounts/processors.ts';

type EventSettings = Schemas['EventSettings'];

function renderStatus({isArchived, ticketTypeCount}: EventSettings) {
  if (isArchived) {
    return <Badge color="neutral">Archived</Badge>;
  }
  return ticketTypeCount > 0 ? (
    <Badge color="success">On sale</Badge>
  ) : (
    <Badge color="warning">No tickets configured</Badge>
  );
}

const COLUMNS: Column<EventSettings>[] = [
  {
    header: 'Event',
    render: ({id, name, timezone}) => (
      <PrimaryCell
        title={<RowLink to={id}>{name}</RowLink>}
        caption={formatTimezone(timezone)}
      />
    ),
  },
  {header: 'Status', render: renderStatus},
  {header: 'Processor', render: ({psp}) => PROCESSOR_LABELS[psp]},
  {
    header: 'Ticket types',
    align: 'right',
    render: ({ticketTypeCount}) => formatNumber(ticketTypeCount),
  },
  {
    header: 'Tickets sold',
    align: 'right',
    render: ({soldCount}) => formatNumber(soldCount),
  },
];

export default function EventsPage() {
  const {events} = useOrganization();
  const canManage = usePermission('manage_settings');
  const navigate = useNavigate();
  const createButton = canManage && (
    <Button
      component={Link}
      to="../new-event"
      leftSection={<IconPlus size={18} />}>
      New event
    </Button>
  );

  return (
    <Page
      title="Events"
      description="Staff see an event in the app until it is archived."
      actions={events.length > 0 && createButton}>
      <DataTable
        label="Events"
        columns={COLUMNS}
        rows={events}
        getRowKey={event => event.id}
        onRowClick={event => navigate(event.id)}
        empty={
          <EmptyState
            icon={IconCalendarEvent}
            title="No events yet"
            message={
              canManage
                ? 'Create an event, add its ticket types and invite your staff. They can then sell from the app.'
                : 'Reports appear here once a Full Admin has created an event.'
            }
            action={createButton}
          />
        }
      />
    </Page>
  );
}
