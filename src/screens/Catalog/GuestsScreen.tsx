import {useCallback, useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import type {Guest} from '../../api/generatedApi';
import {EmptyState} from '../../components/EmptyState';
import {List} from '../../components/List';
import {QueryState} from '../../components/QueryState';
import {createRefetchAction} from '../../components/refetchAction';
import {SearchField} from '../../components/SearchField';
import {useListGuestsQuery} from '../../features/catalog/catalogApi';
import {useColumnCount} from '../../hooks/useColumnCount';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {useWorkspace} from '../../hooks/useWorkspace';
import {radii} from '../../styles';
import {createSearch} from '../../utils/search';
import {CatalogScreen} from './components/CatalogScreen';
import {GuestCard} from './components/GuestCard';
import {GuestGridSkeleton} from './components/GuestGridSkeleton';
import {GuestPhoto} from './components/GuestPhoto';
import {TicketTypeSheet} from './components/TicketTypeSheet';

const MIN_CARD_WIDTH = 150;

export function GuestsScreen() {
  const {event} = useWorkspace();
  const query = useListGuestsQuery({eventId: event.id});
  const refreshProps = usePullToRefresh(query.refetch);
  const columnCount = useColumnCount(MIN_CARD_WIDTH, {hasCartPanel: true});
  const [searchText, setSearchText] = useState('');
  const [openGuest, setOpenGuest] = useState<Guest>();

  const searchGuests = useMemo(
    () => createSearch(query.currentData?.items ?? [], guest => guest.name),
    [query.currentData],
  );
  const matches = useMemo(
    () => searchGuests(searchText),
    [searchGuests, searchText],
  );
  const renderGuest = useCallback(
    (guest: Guest) => <GuestCard guest={guest} onPress={setOpenGuest} />,
    [],
  );

  function renderResults(guestCount: number) {
    if (guestCount === 0) {
      return (
        <EmptyState
          icon="account-star-outline"
          title="No guests yet"
          message="This event has no guest roster. Every ticket is on the Sell tab."
          action={createRefetchAction(query)}
        />
      );
    }
    if (matches.length === 0) {
      return (
        <EmptyState
          icon="account-search-outline"
          title="No guests match"
          message={`Nobody is called “${searchText.trim()}”. Try another spelling.`}
          action={{label: 'Clear search', onPress: () => setSearchText('')}}
        />
      );
    }
    return (
      <List
        {...refreshProps}
        resetKey={searchText}
        data={matches}
        numColumns={columnCount}
        keyExtractor={guest => guest.id}
        renderItem={renderGuest}
      />
    );
  }

  return (
    <CatalogScreen
      title="Guests"
      search={
        <SearchField
          label="Search guests"
          value={searchText}
          onChangeText={setSearchText}
        />
      }>
      <QueryState
        query={query}
        skeleton={<GuestGridSkeleton columnCount={columnCount} />}>
        {({items}) => renderResults(items.length)}
      </QueryState>
      {openGuest && (
        <TicketTypeSheet
          label="Guest"
          title={openGuest.name}
          leading={
            <GuestPhoto
              guest={openGuest}
              initialsVariant="subheading"
              style={styles.sheetPhoto}
            />
          }
          ticketTypeIds={openGuest.ticketTypeIds}
          onClose={() => setOpenGuest(undefined)}
        />
      )}
    </CatalogScreen>
  );
}

const styles = StyleSheet.create({
  sheetPhoto: {width: 64, height: 64, borderRadius: radii.card},
});
