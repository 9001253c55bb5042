import {BarChart} from '@mantine/charts';
import {SegmentedControl} from '@mantine/core';
import {useState} from 'react';
import type {Schemas} from '../../api/client.ts';
import {addDays} from '../../components/PeriodSelect.tsx';
import {Section} from '../../components/Section.tsx';
import {useOrganization} from '../../layout/scope.ts';
import {
  formatCompactMoney,
  formatDate,
  formatDay,
  formatMoney,
} from '../../utils/format.ts';
import {MovementTable} from './MovementTable.tsx';

type Days = Schemas['SalesReport']['days'];

const SERIES = [
  {name: 'collected', label: 'Collected', color: 'var(--foyer-accent)'},
  {name: 'returned', label: 'Returned', color: 'var(--foyer-danger)'},
];

/** Includes the days without sales, so that the axis is a calendar. */
function listChartPoints(days: Days) {
  const daysByDate = new Map(days.map(day => [day.date, day]));
  const lastDate = days.at(-1)?.date ?? '';
  const points = [];
  for (
    let date = days[0]?.date;
    date && date <= lastDate;
    date = addDays(date, 1)
  ) {
    const day = daysByDate.get(date);
    points.push({
      day: formatDay(date),
      collected: day ? day.salesCents + day.exchangeCollectionsCents : 0,
      returned: day ? day.refundsCents + day.exchangeCreditsCents : 0,
    });
  }
  return points;
}

export function DailySales({days}: {days: Days}) {
  const {currency} = useOrganization();
  const [view, setView] = useState('Chart');

  return (
    <Section
      title="By day"
      actions={
        <SegmentedControl
          aria-label="View"
          size="xs"
          data={['Chart', 'Table']}
          value={view}
          onChange={setView}
        />
      }>
      {view === 'Chart' ? (
        <BarChart
          h={260}
          data={listChartPoints(days)}
          dataKey="day"
          series={SERIES}
          withLegend
          legendProps={{verticalAlign: 'bottom'}}
          tickLine="none"
          strokeDasharray="0"
          gridColor="var(--foyer-border)"
          maxBarWidth={44}
          barProps={{radius: [6, 6, 0, 0]}}
          valueFormatter={cents => formatMoney(cents, currency)}
          yAxisProps={{
            tickFormatter: cents => formatCompactMoney(cents, currency),
          }}
        />
      ) : (
        <MovementTable
          label="Sales by day"
          header="Day"
          rows={days.map(day => ({...day, name: formatDate(day.date)}))}
        />
      )}
    </Section>
  );
}
