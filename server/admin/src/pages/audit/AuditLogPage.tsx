import {Anchor, Group, Text, UnstyledButton} from '@mantine/core';
import {IconHistory} from '@tabler/icons-react';
import {useState} from 'react';
import {Link} from 'react-router';
import {api, type Schemas} from '../../api/client.ts';
import type {Column} from '../../components/DataTable.tsx';
import {EmptyState} from '../../components/EmptyState.tsx';
import {FilterSelect} from '../../components/FilterSelect.tsx';
import {Money} from '../../components/Money.tsx';
import {NoMatches} from '../../components/NoMatches.tsx';
import {Page} from '../../components/Page.tsx';
import {PagedTable, PAGING_OPTIONS} from '../../components/PagedTable.tsx';
import {PeriodSelect, type Period} from '../../components/PeriodSelect.tsx';
import {SearchInput} from '../../components/SearchInput.tsx';
import {StatusBadge} from '../../components/StatusBadge.tsx';
import {useUrlFilters} from '../../hooks/useUrlFilters.ts';
import {getEventPath, useOrganization} from '../../layout/scope.ts';
import {useSelectedEvent} from '../../layout/useSelectedEvent.ts';
import {formatDateTime, formatTimezone} from '../../utils/format.ts';
import {AUDIT_ACTIONS, describeEntry} from './actions.ts';
import {AuditEntryModal} from './AuditEntryModal.tsx';

type Entry = Schemas['AuditLogEntry'];

type AuditFilters = Period & {
  action: Schemas['AuditAction'];
  operatorEmail: string;
  orderNumber: string;
};

function OrderLink({id, number, eventId}: NonNullable<Entry['order']>) {
  const {organizationId} = useOrganization();
  return (
    <Anchor
      component={Link}
      to={getEventPath(organizationId, eventId, `orders/${id}`)}
      className="nowrap"
      size="sm"
      fw={600}
      onClick={event => event.stopPropagation()}>
      {number}
    </Anchor>
  );
}

const COLUMNS: Column<Entry>[] = [
  {
    header: 'Time',
    // The button's click reaches the row, which opens the entry.
    render: ({createdAt}) => (
      <UnstyledButton className="nowrap" fz="sm" fw="inherit">
        {formatDateTime(createdAt)}
      </UnstyledButton>
    ),
  },
  {
    header: 'Action',
    render: ({action}) => <StatusBadge {...AUDIT_ACTIONS[action]} />,
  },
  {header: 'Operator', render: entry => entry.operatorEmail},
  {
    header: 'Details',
    render: entry => (
      <>
        {entry.order && <OrderLink {...entry.order} />}
        <Text size={entry.order ? 'xs' : 'sm'} c="dimmed" lineClamp={2}>
          {describeEntry(entry)}
        </Text>
      </>
    ),
  },
  {
    header: 'Amount',
    align: 'right',
    render: ({payload: {amountCents}}) =>
      typeof amountCents === 'number' && <Money cents={amountCents} />,
  },
];

export default function AuditLogPage() {
  const {organizationId} = useOrganization();
  const event = useSelectedEvent();
  const timezone = event?.timezone ?? 'UTC';
  const [openEntry, setOpenEntry] = useState<Entry>();
  const {filters, updateFilters, hasFilters, clearFilters} =
    useUrlFilters<AuditFilters>();

  const path = {organizationId};
  const query = api.useInfiniteQuery(
    'get',
    '/organizations/{organizationId}/audit-entries',
    {params: {path, query: {...filters, eventId: event?.id}}},
    PAGING_OPTIONS,
  );
  const {data: operators} = api.useQuery(
    'get',
    '/organizations/{organizationId}/audit-operators',
    {params: {path}},
  );

  return (
    <Page
      title="Audit log"
      description={`Every change, by whom and when. Entries can’t be edited or deleted. Times are in ${formatTimezone(timezone)}.`}>
      <Group gap="sm">
        <SearchInput
          label="Full order number"
          value={filters.orderNumber}
          onSearch={orderNumber => updateFilters({orderNumber})}
        />
        <FilterSelect
          label="Action"
          allLabel="All actions"
          options={AUDIT_ACTIONS}
          width={200}
          value={filters.action}
          onChange={action => updateFilters({action})}
        />
        <FilterSelect
          label="Operator"
          allLabel="All operators"
          options={Object.fromEntries(
            operators?.items.map(({email}) => [email, email]) ?? [],
          )}
          width={250}
          value={filters.operatorEmail}
          onChange={operatorEmail => updateFilters({operatorEmail})}
        />
        <PeriodSelect
          period={filters}
          timezone={timezone}
          onChange={updateFilters}
        />
      </Group>
      <PagedTable
        label="Audit log"
        query={query}
        columns={COLUMNS}
        minWidth={860}
        getRowKey={entry => entry.id}
        onRowClick={setOpenEntry}
        empty={
          hasFilters ? (
            <NoMatches onClear={clearFilters} />
          ) : (
            <EmptyState
              icon={IconHistory}
              title="Nothing recorded yet"
              message="Sales, refunds, check-ins and changes to settings appear here as they happen."
            />
          )
        }
      />
      {openEntry && (
        <AuditEntryModal
          entry={openEntry}
          onClose={() => setOpenEntry(undefined)}
        />
      )}
    </Page>
  );
}
