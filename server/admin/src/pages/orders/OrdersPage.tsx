import {Group} from '@mantine/core';
import {IconReceipt} from '@tabler/icons-react';
import {useNavigate} from 'react-router';
import {api, type Schemas} from '../../api/client.ts';
import type {Column} from '../../components/DataTable.tsx';
import {EmptyState} from '../../components/EmptyState.tsx';
import {FilterSelect} from '../../components/FilterSelect.tsx';
import {Money} from '../../components/Money.tsx';
import {NoMatches} from '../../components/NoMatches.tsx';
import {Page} from '../../components/Page.tsx';
import {PagedTable, PAGING_OPTIONS} from '../../components/PagedTable.tsx';
import {PrimaryCell} from '../../components/PrimaryCell.tsx';
import {RowLink} from '../../components/RowLink.tsx';
import {SearchInput} from '../../components/SearchInput.tsx';
import {StatusBadge} from '../../components/StatusBadge.tsx';
import {useUrlFilters} from '../../hooks/useUrlFilters.ts';
import {useEvent} from '../../layout/scope.ts';
import {formatDateTime, formatNumber} from '../../utils/format.ts';
import {CHANNEL_LABELS, ORDER_STATUSES} from './labels.ts';

type OrderFilters = {
  query: string;
  status: Schemas['OrderStatus'];
  channel: Schemas['OrderChannel'];
};

const COLUMNS: Column<Schemas['OrderListItem']>[] = [
  {
    header: 'Order',
    width: 170,
    render: ({id, number, channel}) => (
      <PrimaryCell
        title={<RowLink to={id}>{number}</RowLink>}
        caption={CHANNEL_LABELS[channel]}
      />
    ),
  },
  {
    header: 'Customer',
    render: ({firstHolderName, customerEmail}) => (
      <PrimaryCell
        title={firstHolderName ?? customerEmail}
        caption={
          firstHolderName ? customerEmail : !customerEmail && 'Not given'
        }
      />
    ),
  },
  {
    header: 'Status',
    render: ({status}) => <StatusBadge {...ORDER_STATUSES[status]} />,
  },
  {
    header: 'Date',
    render: ({createdAt}) => (
      <span className="nowrap">{formatDateTime(createdAt)}</span>
    ),
  },
  {
    header: 'Tickets',
    align: 'right',
    render: ({ticketCount}) => formatNumber(ticketCount),
  },
  {
    header: 'Total',
    align: 'right',
    render: ({totalCents}) => <Money cents={totalCents ?? 0} />,
  },
];

export default function OrdersPage() {
  const event = useEvent();
  const navigate = useNavigate();
  const {filters, updateFilters, hasFilters, clearFilters} =
    useUrlFilters<OrderFilters>();
  const query = api.useInfiniteQuery(
    'get',
    '/events/{eventId}/orders',
    {params: {path: {eventId: event.id}, query: filters}},
    PAGING_OPTIONS,
  );

  return (
    <Page
      title="Orders"
      description="Sold at the box office or imported, newest first.">
      <Group gap="sm">
        <SearchInput
          label="Order, name, e-mail or last 4 card digits"
          value={filters.query}
          onSearch={text => updateFilters({query: text})}
        />
        <FilterSelect
          label="Status"
          allLabel="All statuses"
          options={ORDER_STATUSES}
          value={filters.status}
          onChange={status => updateFilters({status})}
        />
        <FilterSelect
          label="Channel"
          allLabel="All channels"
          options={CHANNEL_LABELS}
          width={150}
          value={filters.channel}
          onChange={channel => updateFilters({channel})}
        />
      </Group>
      <PagedTable
        label="Orders"
        query={query}
        columns={COLUMNS}
        minWidth={860}
        getRowKey={order => order.id}
        onRowClick={order => navigate(order.id)}
        empty={
          hasFilters ? (
            <NoMatches onClear={clearFilters} />
          ) : (
            <EmptyState
              icon={IconReceipt}
              title="No orders yet"
              message="Orders appear here when your staff sell in the app, or when online sales are imported."
            />
          )
        }
      />
    </Page>
  );
}
