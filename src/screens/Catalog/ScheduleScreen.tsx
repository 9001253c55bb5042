import {useState} from 'react';
import type {Session} from '../../api/generatedApi';
import {EmptyState} from '../../components/EmptyState';
import {IconTile} from '../../components/IconTile';
import {QueryState} from '../../components/QueryState';
import {createRefetchAction} from '../../components/refetchAction';
import {useListSessionsQuery} from '../../features/catalog/catalogApi';
import {useWorkspace} from '../../hooks/useWorkspace';
import {formatEventDateTime} from '../../utils/eventTime';
import {CatalogScreen} from './components/CatalogScreen';
import {ScheduleList} from './components/ScheduleList';
import {TicketTypeSheet} from './components/TicketTypeSheet';

export function ScheduleScreen() {
  const {event} = useWorkspace();
  const query = useListSessionsQuery({eventId: event.id});
  const [openSession, setOpenSession] = useState<Session>();

  return (
    <CatalogScreen title="Schedule">
      <QueryState query={query}>
        {({items}) =>
          items.length === 0 ? (
            <EmptyState
              icon="calendar-clock-outline"
              title="No sessions yet"
              message="This event has no schedule. Every ticket is on the Sell tab."
              action={createRefetchAction(query)}
            />
          ) : (
            <ScheduleList
              sessions={items}
              onSessionPress={setOpenSession}
              onRefresh={query.refetch}
            />
          )
        }
      </QueryState>
      {openSession && (
        <TicketTypeSheet
          label={formatEventDateTime(openSession.startsAt)}
          title={openSession.title}
          leading={<IconTile icon="calendar-clock" size={56} />}
          ticketTypeIds={openSession.ticketTypeIds}
          onClose={() => setOpenSession(undefined)}
        />
      )}
    </CatalogScreen>
  );
}
