import {useState} from 'react';
import type {EventListItem} from '../../api/generatedApi';
import {ClearCartDialog} from '../../components/ClearCartDialog';
import {EmptyState} from '../../components/EmptyState';
import {List} from '../../components/List';
import {NavigationCard} from '../../components/NavigationCard';
import {QueryState} from '../../components/QueryState';
import {createRefetchAction} from '../../components/refetchAction';
import {Screen} from '../../components/Screen';
import {selectTicketCount} from '../../features/cart/cartSlice';
import {
  catalogApi,
  useListEventsQuery,
} from '../../features/catalog/catalogApi';
import {
  eventChanged,
  selectSelection,
} from '../../features/selection/selectionSlice';
import {useListMembershipsQuery} from '../../features/session/sessionApi';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import type {RootStackScreenProps} from '../../navigation/types';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {formatCount} from '../../utils/text';
import {PickerHeader} from './components/PickerHeader';

export function EventPickerScreen({
  navigation,
  route,
}: RootStackScreenProps<'EventPicker'>) {
  const {organizationId} = route.params;
  const dispatch = useAppDispatch();
  const selectedEventId = useAppSelector(selectSelection)?.eventId;
  const hasTickets = useAppSelector(selectTicketCount) > 0;
  const [eventToConfirm, setEventToConfirm] = useState<EventListItem>();

  const memberships = useListMembershipsQuery().data?.items ?? [];
  const membership = memberships.find(
    item => item.organizationId === organizationId,
  );
  const query = useListEventsQuery(
    {organizationId},
    {refetchOnMountOrArgChange: true},
  );
  const refreshProps = usePullToRefresh(query.refetch);

  function changeEvent(event: EventListItem) {
    dispatch(eventChanged({organizationId, eventId: event.id}));
  }

  function chooseEvent(event: EventListItem) {
    if (event.id === selectedEventId) {
      // The cached event is stale if it was archived and then restored.
      dispatch(catalogApi.util.invalidateTags(['Event']));
      navigation.popToTop();
    } else if (hasTickets) {
      setEventToConfirm(event);
    } else {
      changeEvent(event);
    }
  }

  function renderEvent(event: EventListItem) {
    const hasTicketTypes = event.ticketTypeCount > 0;
    return (
      <NavigationCard
        icon={hasTicketTypes ? 'ticket-confirmation-outline' : 'ticket-outline'}
        title={event.name}
        subtitle={
          hasTicketTypes
            ? formatCount(event.ticketTypeCount, 'ticket type')
            : 'No tickets configured'
        }
        isSelected={event.id === selectedEventId}
        isDisabled={!hasTicketTypes}
        onPress={() => chooseEvent(event)}
      />
    );
  }

  const companySwitcher = {
    accessibilityLabel: 'switch company',
    onPress: () => navigation.popTo('CompanyPicker'),
  };

  return (
    <Screen
      header={
        <PickerHeader
          label={membership?.organizationName ?? 'Foyer'}
          title="Choose event"
          switcher={memberships.length > 1 ? companySwitcher : undefined}
        />
      }>
      <QueryState query={query}>
        {({items}) =>
          items.length === 0 ? (
            <EmptyState
              icon="calendar-blank-outline"
              title="No active events"
              message="Events appear here once an admin adds them in the console."
              action={createRefetchAction(query)}
            />
          ) : (
            <List
              {...refreshProps}
              data={items}
              keyExtractor={event => event.id}
              renderItem={renderEvent}
            />
          )
        }
      </QueryState>
      {eventToConfirm && (
        <ClearCartDialog
          title={`Switch to ${eventToConfirm.name}?`}
          confirmLabel="Clear and switch"
          onConfirm={() => changeEvent(eventToConfirm)}
          onCancel={() => setEventToConfirm(undefined)}
        />
      )}
    </Screen>
  );
}
