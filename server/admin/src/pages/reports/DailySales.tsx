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
  formatHour,
  formatMoney,
} from '../../utils/format.ts';
import {MovementTable} from './MovementTable.tsx';

type Days = Schemas['SalesReport']['days'];
type Hours = Schemas['SalesReport']['hours'];

const SERIES = [{name: 'netCents', label: 'Net', color: 'var(--foyer-accent)'}];

/** Includes the days without sales, so that the axis is a calendar. */
function listDayPoints(days: Days) {
  const netByDate = new Map(days.map(day => [day.date, day.netCents]));
  const lastDate = days.at(-1)?.date ?? '';
  const points = [];
  for (
    let date = days[0]?.date;
    date && date <= lastDate;
    date = addDays(date, 1)
  ) {
    points.push({label: formatDay(date), netCents: netByDate.get(date) ?? 0});
  }
  return points;
}

/** Includes the hours without sales between the first and the last. */
function listHourPoints(hours: Hours) {
  const netByHour = new Map(hours.map(({hour, netCents}) => [hour, netCents]));
  const lastHour = Math.max(...netByHour.keys());
  const points = [];
  for (let hour = Math.min(...netByHour.keys()); hour <= lastHour; hour++) {
    points.push({label: formatHour(hour), netCents: netByHour.get(hour) ?? 0});
  }
  return points;
}

/** A single day is charted by hour. */
export function DailySales({days, hours}: {days: Days; hours: Hours}) {
  const {currency} = useOrganization();
  const [view, setView] = useState('Chart');
  const [firstDay] = days;
  const isHourly = view === 'Chart' && firstDay && hours.length > 0;

  return (
    <Section
      title={isHourly ? 'Net by hour' : 'Net by day'}
      description={isHourly ? formatDay(firstDay.date) : undefined}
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
          data={isHourly ? listHourPoints(hours) : listDayPoints(days)}
          dataKey="label"
          series={SERIES}
          tickLine="none"
          strokeDasharray="0"
          gridColor="var(--foyer-border)"
          maxBarWidth={56}
          barProps={{radius: [6, 6, 0, 0]}}
          valueFormatter={cents => formatMoney(cents, currency)}
          yAxisProps={{
            niceTicks: 'snap125',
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
