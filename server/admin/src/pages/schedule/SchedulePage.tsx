import {IconCalendarTime} from '@tabler/icons-react';
import {api, type Schemas} from '../../api/client.ts';
import {CatalogPage} from '../../components/CatalogPage.tsx';
import type {Column} from '../../components/DataTable.tsx';
import type {ItemActions} from '../../components/ItemMenu.tsx';
import {PrimaryCell} from '../../components/PrimaryCell.tsx';
import {useEvent} from '../../layout/scope.ts';
import {formatDay, formatTime, formatTimezone} from '../../utils/format.ts';
import {TicketTypeBadges} from '../ticketTypes/TicketTypeBadges.tsx';
import {SessionDialog} from './SessionDialog.tsx';

type Session = Schemas['Session'];

const getDate = (timestamp: string) => timestamp.slice(0, 10);

function renderTimes({startsAt, endsAt}: Session) {
  const endDay =
    getDate(endsAt) === getDate(startsAt) ? '' : `${formatDay(endsAt)}, `;
  return (
    <PrimaryCell
      title={formatTime(startsAt)}
      caption={`to ${endDay}${formatTime(endsAt)}`}
    />
  );
}

const COLUMNS: Column<Session>[] = [
  {header: 'Time', width: 150, render: renderTimes},
  {
    header: 'Session',
    width: '30%',
    render: ({title}) => <PrimaryCell title={title} />,
  },
  {
    header: 'Entry with',
    render: session => <TicketTypeBadges ids={session.ticketTypeIds} />,
  },
];

export default function SchedulePage() {
  const {id: eventId, timezone} = useEvent();
  const sessions = api.useQuery('get', '/events/{eventId}/sessions', {
    params: {path: {eventId}},
  });
  const deleteSession = api.useMutation(
    'delete',
    '/events/{eventId}/settings/sessions/{sessionId}',
  );

  function getActions({id: sessionId, title}: Session): ItemActions {
    const params = {path: {eventId, sessionId}};
    return {name: title, onDelete: () => deleteSession.mutateAsync({params})};
  }

  return (
    <CatalogPage
      title="Schedule"
      description={`Times are local to ${formatTimezone(timezone)}.`}
      addLabel="New session"
      empty={{
        icon: IconCalendarTime,
        title: 'No sessions yet',
        message:
          'Add panels, shows or workshops, so that staff can find the tickets that grant entry.',
      }}
      query={sessions}
      columns={COLUMNS}
      getGroupTitle={({startsAt}) => formatDay(startsAt)}
      getActions={getActions}
      renderDialog={(session, onClose) => (
        <SessionDialog session={session} onClose={onClose} />
      )}
    />
  );
}
