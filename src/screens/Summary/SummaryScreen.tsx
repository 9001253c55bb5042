import {RefreshControl} from 'react-native';
import {Notice} from '../../components/Notice';
import {QueryState} from '../../components/QueryState';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {TabHeader} from '../../components/TabHeader';
import {useGetSummaryQuery} from '../../features/summary/summaryApi';
import {useFormatMoney} from '../../hooks/useFormatMoney';
import {usePollingOptions} from '../../hooks/usePollingOptions';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {useRefetchOnScreenFocus} from '../../hooks/useRefetchOnScreenFocus';
import {useWorkspace} from '../../hooks/useWorkspace';
import {formatEventTimestamp} from '../../utils/eventTime';
import {formatCount, formatInteger} from '../../utils/text';
import {NetBreakdown} from './components/NetBreakdown';
import {NetSalesCard} from './components/NetSalesCard';
import {StatisticTile} from './components/StatisticTile';
import {SummaryLayout} from './components/SummaryLayout';
import {SummarySkeleton} from './components/SummarySkeleton';
import {TopTicketTypes} from './components/TopTicketTypes';

const REFRESH_INTERVAL_MS = 30_000;

export function SummaryScreen() {
  const {event} = useWorkspace();
  const formatMoney = useFormatMoney();
  const query = useGetSummaryQuery(
    {eventId: event.id},
    usePollingOptions(REFRESH_INTERVAL_MS),
  );
  useRefetchOnScreenFocus(query.refetch);
  const refreshProps = usePullToRefresh(query.refetch);

  return (
    <Screen isFullWidth header={<TabHeader title="Summary" />}>
      <QueryState query={query} skeleton={<SummarySkeleton />}>
        {summary => (
          <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
            {query.error && (
              <Notice
                tone="warning"
                message={`Couldn’t refresh. These figures are from ${formatEventTimestamp(summary.generatedAt)}.`}
              />
            )}
            <SummaryLayout
              netSales={<NetSalesCard summary={summary} />}
              tiles={
                <>
                  <StatisticTile
                    label="Transactions"
                    value={formatInteger(summary.transactionCount)}
                    caption={formatCount(summary.ticketCount, 'ticket')}
                  />
                  <StatisticTile
                    label="Refunds"
                    value={formatMoney(summary.refundsCents)}
                    caption={formatCount(summary.refundCount, 'refund')}
                  />
                </>
              }
              details={
                <>
                  <TopTicketTypes ticketTypes={summary.topTicketTypes} />
                  <NetBreakdown summary={summary} />
                </>
              }
            />
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}
