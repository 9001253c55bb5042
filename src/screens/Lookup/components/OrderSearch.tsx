import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import type {OrderListItem} from '../../../api/generatedApi';
import {EmptyState} from '../../../components/EmptyState';
import {List} from '../../../components/List';
import {NextPageFooter} from '../../../components/NextPageFooter';
import {QueryState} from '../../../components/QueryState';
import {createRefetchAction} from '../../../components/refetchAction';
import {SearchField} from '../../../components/SearchField';
import {SkeletonList} from '../../../components/Skeleton';
import {Text} from '../../../components/Text';
import {useSearchOrderPagesInfiniteQuery} from '../../../features/orders/ordersApi';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useColumnCount} from '../../../hooks/useColumnCount';
import {useDebouncedValue} from '../../../hooks/useDebouncedValue';
import {usePullToRefresh} from '../../../hooks/usePullToRefresh';
import {useRefetchOnScreenFocus} from '../../../hooks/useRefetchOnScreenFocus';
import {useWorkspace} from '../../../hooks/useWorkspace';
import {spacing} from '../../../styles';
import {formatCount, formatInteger} from '../../../utils/text';
import {OrderCard} from './OrderCard';

const MAX_QUERY_LENGTH = 254;
const MIN_CARD_WIDTH = 340;

interface Props {
  text: string;
  onChangeText(text: string): void;
}

function renderOrder(order: OrderListItem) {
  return <OrderCard order={order} />;
}

function describeMatches(orderCount: number, hasNextPage: boolean): string {
  return hasNextPage
    ? `${formatInteger(orderCount)}+ orders found`
    : `${formatCount(orderCount, 'order')} found`;
}

export function OrderSearch({text, onChangeText}: Props) {
  const {event} = useWorkspace();
  const columnCount = useColumnCount(MIN_CARD_WIDTH);

  const searchText = useDebouncedValue(text.trim());
  const query = useSearchOrderPagesInfiniteQuery(
    {eventId: event.id, query: searchText},
    {refetchOnMountOrArgChange: true},
  );
  useRefetchOnScreenFocus(query.refetch);
  const refreshProps = usePullToRefresh(query.refetch);

  // The previous results stay while the next ones load, so the list does not flash on each key.
  const {pages} = (query.isError ? query.currentData : query.data) ?? {};
  const orders = useMemo(() => pages?.flatMap(page => page.items), [pages]);
  const isSearching = searchText !== text.trim() || !query.currentData;
  const matchSummary =
    orders && searchText && !isSearching
      ? describeMatches(orders.length, query.hasNextPage)
      : undefined;
  useAnnouncement(matchSummary);

  function renderEmptyState() {
    return searchText ? (
      <EmptyState
        icon="text-box-search-outline"
        title="No orders match"
        message={`Nothing at this event matches “${searchText}”. Try the order number, e-mail, holder’s name or the card’s last 4 digits.`}
        action={{label: 'Clear search', onPress: () => onChangeText('')}}
      />
    ) : (
      <EmptyState
        icon="receipt-text-outline"
        title="No orders yet"
        message="Orders appear here as soon as tickets are sold."
        action={createRefetchAction(query)}
      />
    );
  }

  function renderOrders(items: OrderListItem[]) {
    return (
      <>
        <Text role="heading" variant="label" style={styles.heading}>
          {isSearching ? 'Searching…' : (matchSummary ?? 'Recent orders')}
        </Text>
        <List
          {...refreshProps}
          data={items}
          renderItem={renderOrder}
          keyExtractor={order => order.id}
          numColumns={columnCount}
          resetKey={searchText}
          onEndReached={() => query.hasNextPage && query.fetchNextPage()}
          ListFooterComponent={<NextPageFooter query={query} />}
        />
      </>
    );
  }

  const isAwaitingFirstMatch = orders?.length === 0 && !query.currentData;
  return (
    <>
      <SearchField
        label="Search orders"
        placeholder="Order, e-mail, name or last 4"
        shortPlaceholder="Search orders"
        maxLength={MAX_QUERY_LENGTH}
        value={text}
        onChangeText={onChangeText}
        style={styles.field}
      />
      <QueryState
        query={{
          ...query,
          currentData: isAwaitingFirstMatch ? undefined : orders,
        }}
        skeleton={<SkeletonList columnCount={columnCount} />}>
        {items => (items.length > 0 ? renderOrders(items) : renderEmptyState())}
      </QueryState>
    </>
  );
}

const styles = StyleSheet.create({
  field: {paddingHorizontal: spacing.xl, paddingBottom: spacing.md},
  heading: {paddingHorizontal: spacing.xl, paddingBottom: 10},
});
