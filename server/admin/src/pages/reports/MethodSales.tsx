import {DonutChart} from '@mantine/charts';
import {ColorSwatch, Group} from '@mantine/core';
import type {Schemas} from '../../api/client.ts';
import {DataTable, type Column} from '../../components/DataTable.tsx';
import {Money} from '../../components/Money.tsx';
import {Section} from '../../components/Section.tsx';
import {useOrganization} from '../../layout/scope.ts';
import {formatCompactMoney, formatMoney} from '../../utils/format.ts';
import {METHOD_LABELS} from '../orders/labels.ts';

type MethodTotals = Schemas['MethodTotals'];

const COLORS: Record<MethodTotals['method'], string> = {
  card_present: 'var(--foyer-accent)',
  manual_card: 'var(--foyer-success)',
  voucher: 'var(--foyer-warning)',
  external: 'var(--foyer-neutral)',
};

const COLUMNS: Column<MethodTotals>[] = [
  {
    header: 'Method',
    render: ({method}) => (
      <Group gap="xs" wrap="nowrap">
        <ColorSwatch color={COLORS[method]} size={10} withShadow={false} />
        <b className="nowrap">{METHOD_LABELS[method]}</b>
      </Group>
    ),
  },
  {
    header: 'Collected',
    align: 'right',
    render: row => <Money cents={row.collectedCents} />,
  },
  {
    header: 'Returned',
    align: 'right',
    render: row => <Money cents={row.returnedCents} />,
  },
  {
    header: 'Net',
    align: 'right',
    render: row => <Money cents={row.netCents} />,
  },
];

export function MethodSales({methods}: {methods: MethodTotals[]}) {
  const {currency} = useOrganization();
  const collectedCents = methods.reduce(
    (sum, method) => sum + method.collectedCents,
    0,
  );

  return (
    <Section title="By payment method">
      {collectedCents > 0 && (
        <DonutChart
          mx="auto"
          size={184}
          thickness={16}
          strokeColor="var(--foyer-surface)"
          strokeWidth={2}
          tooltipDataSource="segment"
          chartLabel={`${formatCompactMoney(collectedCents, currency)} collected`}
          valueFormatter={cents => formatMoney(cents, currency)}
          data={methods.map(({method, collectedCents: value}) => ({
            name: METHOD_LABELS[method],
            color: COLORS[method],
            value,
          }))}
        />
      )}
      <DataTable
        isInSection
        label="Sales by payment method"
        columns={COLUMNS}
        rows={methods}
        getRowKey={row => row.method}
        minWidth={420}
        empty="Every order was free."
      />
    </Section>
  );
}
