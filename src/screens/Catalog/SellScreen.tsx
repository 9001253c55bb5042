import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ChipRow} from '../../components/ChipRow';
import {EmptyState} from '../../components/EmptyState';
import {QueryState} from '../../components/QueryState';
import {createRefetchAction} from '../../components/refetchAction';
import {SearchField} from '../../components/SearchField';
import {SkeletonList} from '../../components/Skeleton';
import {useColumnCount} from '../../hooks/useColumnCount';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {useTicketTypes} from '../../hooks/useTicketTypes';
import {spacing} from '../../styles';
import {createSearch} from '../../utils/search';
import {CatalogScreen} from './components/CatalogScreen';
import {TicketTypeList} from './components/TicketTypeList';

const MIN_CARD_WIDTH = 320;

export function SellScreen() {
  const query = useTicketTypes();
  const refreshProps = usePullToRefresh(query.refetch);
  const columnCount = useColumnCount(MIN_CARD_WIDTH, {hasCartPanel: true});
  const [searchText, setSearchText] = useState('');
  const [chosenCategory, setChosenCategory] = useState<string | null>(null);

  const {searchTicketTypes, categories} = useMemo(() => {
    const items = query.currentData?.items ?? [];
    return {
      searchTicketTypes: createSearch(
        items,
        item => `${item.name} ${item.category}`,
      ),
      categories: [...new Set(items.map(item => item.category))],
    };
  }, [query.currentData]);

  // A refresh can remove the chosen category.
  const category = categories.find(name => name === chosenCategory) ?? null;
  const matches = useMemo(
    () =>
      searchTicketTypes(searchText).filter(
        item => category === null || item.category === category,
      ),
    [searchTicketTypes, searchText, category],
  );

  function clearFilters() {
    setSearchText('');
    setChosenCategory(null);
  }

  function renderResults(ticketTypeCount: number) {
    if (ticketTypeCount === 0) {
      return (
        <EmptyState
          icon="ticket-outline"
          title="No tickets on sale"
          message="Ticket types appear here once an admin adds them in the console."
          action={createRefetchAction(query)}
        />
      );
    }
    if (matches.length === 0) {
      return (
        <EmptyState
          icon="ticket-outline"
          title="No tickets match"
          message={`Nothing${category ? ` in ${category}` : ''} is called “${searchText.trim()}”. Try another word or category.`}
          action={{label: 'Clear search', onPress: clearFilters}}
        />
      );
    }
    return (
      <TicketTypeList
        {...refreshProps}
        resetKey={`${category}:${searchText}`}
        data={matches}
        numColumns={columnCount}
      />
    );
  }

  return (
    <CatalogScreen
      title="Sell"
      search={
        <SearchField
          label="Search tickets"
          value={searchText}
          onChangeText={setSearchText}
        />
      }>
      {categories.length > 1 && (
        <View style={styles.categories}>
          <ChipRow
            label="Category"
            options={[
              {value: null, label: 'All'},
              ...categories.map(name => ({value: name, label: name})),
            ]}
            value={category}
            onChange={setChosenCategory}
          />
        </View>
      )}
      <QueryState
        query={query}
        skeleton={<SkeletonList columnCount={columnCount} />}>
        {({items}) => renderResults(items.length)}
      </QueryState>
    </CatalogScreen>
  );
}

const styles = StyleSheet.create({
  categories: {paddingBottom: spacing.md},
});
