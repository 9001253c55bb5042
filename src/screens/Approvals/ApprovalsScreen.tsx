import {StyleSheet} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {List} from '../../components/List';
import {NextPageFooter} from '../../components/NextPageFooter';
import {QueryState} from '../../components/QueryState';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/StackHeader';
import {Text} from '../../components/Text';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {spacing} from '../../styles';
import {ApprovalCard} from './components/ApprovalCard';
import {useApprovalRows, type ApprovalRow} from './useApprovalRows';

// The key stops a recycled cell from keeping another refund's dialog or error.
function renderRow(row: ApprovalRow) {
  return <ApprovalCard key={row.refund.id} {...row} />;
}

export function ApprovalsScreen() {
  const {query, rows, removeDecidedRows} = useApprovalRows();
  const refreshProps = usePullToRefresh(() =>
    query.refetch().then(removeDecidedRows),
  );
  const waitingCount = rows.filter(row => row.isListed).length;

  function renderRows() {
    if (rows.length === 0) {
      return (
        <EmptyState
          icon="inbox-outline"
          title="Nothing to approve"
          message="Refund requests and failed refunds appear here by themselves."
        />
      );
    }
    return (
      <>
        <Text role="heading" variant="label" style={styles.heading}>
          {waitingCount > 0
            ? `${waitingCount}${query.hasNextPage ? '+' : ''} waiting`
            : 'All decided'}
        </Text>
        <List
          {...refreshProps}
          data={rows}
          renderItem={renderRow}
          keyExtractor={row => row.refund.id}
          onEndReached={() => query.hasNextPage && query.fetchNextPage()}
          ListFooterComponent={<NextPageFooter query={query} />}
        />
      </>
    );
  }

  return (
    <Screen header={<StackHeader title="Approvals" />}>
      <QueryState query={query}>{renderRows}</QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {paddingHorizontal: spacing.xl, paddingBottom: 10},
});
