import {Keyboard} from 'react-native';
import {EmptyState} from '../../../components/EmptyState';
import {List} from '../../../components/List';
import {NextPageFooter} from '../../../components/NextPageFooter';
import {QueryState} from '../../../components/QueryState';
import {SkeletonList} from '../../../components/Skeleton';
import {useSearchTicketPagesInfiniteQuery} from '../../../features/checkIn/checkInApi';
import type {CheckInController} from '../../../hooks/useCheckIn';
import {useWorkspace} from '../../../hooks/useWorkspace';
import {TicketResultCard} from './TicketResultCard';

interface Props {
  searchText: string;
  columnCount: number;
  controller: CheckInController;
  onClear(): void;
}

export function TicketResults({
  searchText,
  columnCount,
  controller,
  onClear,
}: Props) {
  const query = useSearchTicketPagesInfiniteQuery({
    eventId: useWorkspace().event.id,
    query: searchText,
  });
  const {scan, checkIn} = controller;

  function checkInTicket(ticketId: string) {
    Keyboard.dismiss();
    checkIn({ticketId});
  }

  return (
    <QueryState
      query={query}
      skeleton={<SkeletonList columnCount={columnCount} />}>
      {({pages}) =>
        pages[0]?.items.length ? (
          <List
            data={pages.flatMap(page => page.items)}
            keyExtractor={ticket => ticket.id}
            numColumns={columnCount}
            resetKey={searchText}
            renderItem={ticket => (
              <TicketResultCard
                ticket={ticket}
                isCheckingIn={scan?.request.ticketId === ticket.id}
                onCheckIn={() => checkInTicket(ticket.id)}
              />
            )}
            onEndReached={() => query.hasNextPage && query.fetchNextPage()}
            ListFooterComponent={<NextPageFooter query={query} />}
          />
        ) : (
          <EmptyState
            icon="ticket-outline"
            title="No tickets match"
            message="Try the order number, e-mail, holder’s name or the card’s last 4 digits."
            action={{label: 'Clear search', onPress: onClear}}
          />
        )
      }
    </QueryState>
  );
}
