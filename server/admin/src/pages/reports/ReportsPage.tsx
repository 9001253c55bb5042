import {Button, Card, SimpleGrid, Skeleton, Stack} from '@mantine/core';
import {IconChartBar, IconDownload} from '@tabler/icons-react';
import {keepPreviousData} from '@tanstack/react-query';
import {Link, useLocation} from 'react-router';
import {api, type Schemas} from '../../api/client.ts';
import {EmptyState} from '../../components/EmptyState.tsx';
import {ErrorAlert} from '../../components/ErrorAlert.tsx';
import {Money} from '../../components/Money.tsx';
import {Page} from '../../components/Page.tsx';
import {PeriodSelect, type Period} from '../../components/PeriodSelect.tsx';
import {QueryState} from '../../components/QueryState.tsx';
import {Section} from '../../components/Section.tsx';
import {StatTile} from '../../components/StatTile.tsx';
import {useUrlFilters} from '../../hooks/useUrlFilters.ts';
import {useEvent} from '../../layout/scope.ts';
import {formatCount, formatTimezone} from '../../utils/format.ts';
import {DailySales} from './DailySales.tsx';
import {MethodSales} from './MethodSales.tsx';
import {MovementTable} from './MovementTable.tsx';
import {Statement} from './Statement.tsx';
import {TicketTypeSales} from './TicketTypeSales.tsx';

type SalesReport = Schemas['SalesReport'];

const TILE_COLUMNS = {base: 1, xs: 2, lg: 4};

function Headlines({totals, ticketTypes}: SalesReport) {
  const sumField = (
    field: 'ticketCount' | 'importedTicketCount' | 'importedCents',
  ) => ticketTypes.reduce((sum, ticketType) => sum + ticketType[field], 0);

  return (
    <SimpleGrid cols={TILE_COLUMNS}>
      <StatTile
        label="Net at the counter"
        value={<Money cents={totals.netCents} />}
        caption="After refunds and exchanges"
        tone="accent"
      />
      <StatTile
        label="Counter sales"
        value={<Money cents={totals.salesCents} />}
        caption={`${formatCount(totals.transactionCount, 'order')} · ${formatCount(sumField('ticketCount'), 'ticket')}`}
      />
      <StatTile
        label="Refunded"
        value={<Money cents={totals.refundsCents} />}
        caption={
          <>
            Plus <Money cents={totals.exchangeCreditsCents} /> in exchange
            credits
          </>
        }
      />
      <StatTile
        label="Imported online sales"
        value={<Money cents={sumField('importedCents')} />}
        caption={`${formatCount(sumField('importedTicketCount'), 'ticket')} · not in the net`}
      />
    </SimpleGrid>
  );
}

function Report({report, period}: {report: SalesReport; period: Period}) {
  const hasCounterActivity = report.days.length > 0;
  return (
    <>
      <Headlines {...report} />
      {hasCounterActivity ? (
        <>
          <DailySales days={report.days} hours={report.hours} />
          <SimpleGrid cols={{base: 1, lg: 2}}>
            <Statement {...report} />
            <MethodSales methods={report.methods} />
          </SimpleGrid>
        </>
      ) : (
        <Card>
          <EmptyState
            icon={IconChartBar}
            title="No counter sales"
            message={
              period.from || period.to
                ? 'Nothing was sold or refunded on these dates. Choose another period.'
                : 'Sales appear here as soon as your staff make them in the app.'
            }
          />
        </Card>
      )}
      {report.ticketTypes.length > 0 && (
        <TicketTypeSales ticketTypes={report.ticketTypes} />
      )}
      {hasCounterActivity && (
        <Section title="By operator">
          <MovementTable
            label="Sales by operator"
            header="Operator"
            rows={report.operators.map(row => ({...row, name: row.email}))}
          />
        </Section>
      )}
    </>
  );
}

const skeleton = (
  <Stack role="status" aria-label="Loading">
    <SimpleGrid cols={TILE_COLUMNS}>
      {[1, 2, 3, 4].map(key => (
        <Skeleton key={key} height={112} radius="lg" />
      ))}
    </SimpleGrid>
    <Skeleton height={340} radius="lg" />
  </Stack>
);

export default function ReportsPage() {
  const event = useEvent();
  const {search} = useLocation();
  const {filters: period, updateFilters} = useUrlFilters<Period>();
  const query = api.useQuery(
    'get',
    '/events/{eventId}/sales-report',
    {params: {path: {eventId: event.id}, query: period}},
    {placeholderData: keepPreviousData},
  );

  return (
    <Page
      title="Reports"
      description={`Days follow the event’s time zone, ${formatTimezone(event.timezone)}.`}
      actions={
        <>
          <PeriodSelect
            period={period}
            timezone={event.timezone}
            onChange={updateFilters}
          />
          <Button
            component={Link}
            to={{pathname: '../export', search}}
            variant="default"
            leftSection={<IconDownload size={18} />}>
            Export
          </Button>
        </>
      }>
      <QueryState query={query} skeleton={skeleton}>
        {report => (
          <Stack className="refreshable" aria-busy={query.isPlaceholderData}>
            <ErrorAlert error={query.error} />
            <Report report={report} period={period} />
          </Stack>
        )}
      </QueryState>
    </Page>
  );
}
