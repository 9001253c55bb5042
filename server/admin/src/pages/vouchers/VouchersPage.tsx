import {Group, SimpleGrid, Skeleton, UnstyledButton} from '@mantine/core';
import {IconGiftCard} from '@tabler/icons-react';
import {useState} from 'react';
import {api, type Schemas} from '../../api/client.ts';
import type {Column} from '../../components/DataTable.tsx';
import {EmptyState} from '../../components/EmptyState.tsx';
import {FilterSelect} from '../../components/FilterSelect.tsx';
import {Money} from '../../components/Money.tsx';
import {NoMatches} from '../../components/NoMatches.tsx';
import {Page} from '../../components/Page.tsx';
import {PagedTable, PAGING_OPTIONS} from '../../components/PagedTable.tsx';
import {QueryState} from '../../components/QueryState.tsx';
import {StatTile} from '../../components/StatTile.tsx';
import {StatusBadge} from '../../components/StatusBadge.tsx';
import {useUrlFilters} from '../../hooks/useUrlFilters.ts';
import {useOrganization} from '../../layout/scope.ts';
import {useSelectedEvent} from '../../layout/useSelectedEvent.ts';
import {formatDateTime, formatNumber} from '../../utils/format.ts';
import {formatMaskedCode, VOUCHER_STATUSES} from './labels.ts';
import {VoucherLookup} from './VoucherLookup.tsx';
import {VoucherModal} from './VoucherModal.tsx';

const COLUMNS: Column<Schemas['IssuedVoucher']>[] = [
  {
    header: 'Code',
    // The button's click reaches the row, which opens the voucher.
    render: voucher => (
      <UnstyledButton fz="sm" fw={700} lts="0.06em">
        {formatMaskedCode(voucher)}
      </UnstyledButton>
    ),
  },
  {
    header: 'Status',
    render: ({status}) => <StatusBadge {...VOUCHER_STATUSES[status]} />,
  },
  {header: 'Issued', render: ({createdAt}) => formatDateTime(createdAt)},
  {
    header: 'Amount',
    align: 'right',
    render: ({issuedCents}) => <Money cents={issuedCents} />,
  },
  {
    header: 'Balance',
    align: 'right',
    render: ({balanceCents}) => (
      <b>
        <Money cents={balanceCents} />
      </b>
    ),
  },
];

function OutstandingBalance() {
  const {organizationId} = useOrganization();
  const query = api.useQuery(
    'get',
    '/organizations/{organizationId}/voucher-balance',
    {params: {path: {organizationId}}},
  );
  return (
    <QueryState query={query} skeleton={<Skeleton height={112} radius="lg" />}>
      {({balanceCents, voucherCount}) => (
        <SimpleGrid cols={{base: 1, xs: 2}}>
          <StatTile
            label="Outstanding balance"
            value={<Money cents={balanceCents} />}
            caption="What customers can still spend"
            tone="accent"
          />
          <StatTile
            label="Active vouchers"
            value={formatNumber(voucherCount)}
            caption="Valid at any of your events"
          />
        </SimpleGrid>
      )}
    </QueryState>
  );
}

export default function VouchersPage() {
  const {organizationId} = useOrganization();
  const eventId = useSelectedEvent()?.id;
  const [openVoucherId, setOpenVoucherId] = useState<string>();
  const {filters, updateFilters, hasFilters, clearFilters} = useUrlFilters<{
    status: Schemas['VoucherStatus'];
  }>();
  const query = api.useInfiniteQuery(
    'get',
    '/organizations/{organizationId}/issued-vouchers',
    {params: {path: {organizationId}, query: {...filters, eventId}}},
    PAGING_OPTIONS,
  );

  return (
    <Page
      title="Vouchers"
      description="Issued by refunds and exchange credits in the app.">
      <OutstandingBalance />
      <Group gap="sm" justify="space-between" align="flex-start">
        <VoucherLookup onFound={setOpenVoucherId} />
        <FilterSelect
          label="Status"
          allLabel="All statuses"
          options={VOUCHER_STATUSES}
          value={filters.status}
          onChange={status => updateFilters({status})}
        />
      </Group>
      <PagedTable
        label="Vouchers"
        query={query}
        columns={COLUMNS}
        getRowKey={voucher => voucher.id}
        onRowClick={voucher => setOpenVoucherId(voucher.id)}
        empty={
          hasFilters ? (
            <NoMatches onClear={clearFilters} />
          ) : (
            <EmptyState
              icon={IconGiftCard}
              title="No vouchers yet"
              message="A voucher appears here when your staff refund to one in the app."
            />
          )
        }
      />
      {openVoucherId && (
        <VoucherModal
          voucherId={openVoucherId}
          eventId={eventId}
          onClose={() => setOpenVoucherId(undefined)}
        />
      )}
    </Page>
  );
}
