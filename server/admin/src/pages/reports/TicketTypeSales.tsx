import {Progress} from '@mantine/core';
import type {Schemas} from '../../api/client.ts';
import {DataTable, type Column} from '../../components/DataTable.tsx';
import {Money} from '../../components/Money.tsx';
import {PrimaryCell} from '../../components/PrimaryCell.tsx';
import {Section} from '../../components/Section.tsx';
import {formatNumber} from '../../utils/format.ts';

type Totals = Schemas['TicketTypeTotals'];

const IMPORT_COLUMNS: Column<Totals>[] = [
  {
    header: 'Imported',
    align: 'right',
    render: row => formatNumber(row.importedTicketCount),
  },
  {
    header: 'Imported sales',
    align: 'right',
    render: row => <Money cents={row.importedCents} />,
  },
];

export function TicketTypeSales({ticketTypes}: {ticketTypes: Totals[]}) {
  const largestCents = Math.max(1, ...ticketTypes.map(row => row.salesCents));
  const hasImports = ticketTypes.some(row => row.importedTicketCount > 0);

  const columns: Column<Totals>[] = [
    {header: 'Ticket type', render: ({name}) => <PrimaryCell title={name} />},
    {
      header: 'At the counter',
      width: '26%',
      render: ({salesCents}) => (
        <Progress
          aria-hidden
          color="var(--foyer-accent)"
          bg="var(--foyer-surface-raised)"
          value={(salesCents / largestCents) * 100}
        />
      ),
    },
    {
      header: 'Tickets',
      align: 'right',
      render: row => formatNumber(row.ticketCount),
    },
    {
      header: 'Sales',
      align: 'right',
      render: row => <Money cents={row.salesCents} />,
    },
    ...(hasImports ? IMPORT_COLUMNS : []),
  ];

  return (
    <Section
      title="By ticket type"
      description="As sold, with each ticket’s share of discounts, fees and tax.">
      <DataTable
        isInSection
        label="Sales by ticket type"
        columns={columns}
        rows={ticketTypes}
        getRowKey={row => row.ticketTypeId}
        empty={null}
      />
    </Section>
  );
}
