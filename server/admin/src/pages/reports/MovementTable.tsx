import type {Schemas} from '../../api/client.ts';
import {DataTable, type Column} from '../../components/DataTable.tsx';
import {Money} from '../../components/Money.tsx';
import {formatNumber} from '../../utils/format.ts';

type MovementRow = Schemas['MovementTotals'] & {name: string};

function createAmountColumn(
  header: string,
  field: keyof Schemas['MovementTotals'],
): Column<MovementRow> {
  return {header, align: 'right', render: row => <Money cents={row[field]} />};
}

interface MovementTableProps {
  label: string;
  /** Of the first column, which shows each row's `name`. */
  header: string;
  rows: MovementRow[];
}

export function MovementTable({label, header, rows}: MovementTableProps) {
  const columns: Column<MovementRow>[] = [
    {header, render: ({name}) => <b className="nowrap">{name}</b>},
    {
      header: 'Orders',
      align: 'right',
      render: row => formatNumber(row.transactionCount),
    },
    createAmountColumn('Sales', 'salesCents'),
    createAmountColumn('Exchanges in', 'exchangeCollectionsCents'),
    createAmountColumn('Refunds', 'refundsCents'),
    createAmountColumn('Exchanges out', 'exchangeCreditsCents'),
    {
      header: 'Net',
      align: 'right',
      render: row => (
        <b>
          <Money cents={row.netCents} />
        </b>
      ),
    },
  ];
  return (
    <DataTable
      isInSection
      label={label}
      columns={columns}
      rows={rows}
      getRowKey={row => row.name}
      empty={null}
    />
  );
}
