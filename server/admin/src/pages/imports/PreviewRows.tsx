import {Group, SegmentedControl, Text, Title} from '@mantine/core';
import {useState} from 'react';
import {api, type Schemas} from '../../api/client.ts';
import type {Column} from '../../components/DataTable.tsx';
import {Money} from '../../components/Money.tsx';
import {PagedTable, PAGING_OPTIONS} from '../../components/PagedTable.tsx';
import {PrimaryCell} from '../../components/PrimaryCell.tsx';
import {StatusBadge} from '../../components/StatusBadge.tsx';

type Row = Schemas['ImportRow'];

function renderResult({error, isAlreadyImported}: Row) {
  if (error) {
    return (
      <Text size="xs" c="danger" w={240} style={{whiteSpace: 'pre-line'}}>
        {error}
      </Text>
    );
  }
  return isAlreadyImported ? (
    <StatusBadge label="Already imported" tone="neutral" />
  ) : (
    <StatusBadge label="New" tone="success" />
  );
}

const COLUMNS: Column<Row>[] = [
  {header: 'Row', width: 1, render: row => row.rowNumber},
  {
    header: 'Order and barcode',
    render: row => (
      <PrimaryCell title={row.orderNumber} caption={row.barcode} />
    ),
  },
  {
    header: 'Ticket and price',
    render: ({ticketTypeName, priceCents}) => (
      <PrimaryCell
        title={ticketTypeName}
        caption={priceCents !== null && <Money cents={priceCents} />}
      />
    ),
  },
  {
    header: 'Holder',
    render: row => <PrimaryCell title={row.holderName} caption={row.email} />,
  },
  {header: 'Result', width: 1, render: renderResult},
];

interface PreviewRowsProps {
  importId: string;
  hasErrors: boolean;
}

export function PreviewRows({importId, hasErrors}: PreviewRowsProps) {
  const [view, setView] = useState('With errors');
  const errorsOnly = hasErrors && view === 'With errors';
  const query = api.useInfiniteQuery(
    'get',
    '/imports/{importId}/rows',
    {params: {path: {importId}, query: {errorsOnly}}},
    // Each preview replaces the rows.
    {...PAGING_OPTIONS, gcTime: 0},
  );

  return (
    <>
      <Group justify="space-between">
        <Title order={2}>Rows</Title>
        {hasErrors && (
          <SegmentedControl
            aria-label="Rows to show"
            size="xs"
            data={['With errors', 'All']}
            value={view}
            onChange={setView}
          />
        )}
      </Group>
      <PagedTable
        label="Rows"
        query={query}
        columns={COLUMNS}
        minWidth={760}
        getRowKey={row => row.rowNumber}
        empty={null}
      />
    </>
  );
}
