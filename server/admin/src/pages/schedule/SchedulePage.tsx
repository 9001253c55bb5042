import {Card, Stack, Title} from '@mantine/core';
import {IconCalendarTime} from '@tabler/icons-react';
import {api, type Schemas} from '../../api/client.ts';
import {AddButton} from '../../components/AddButton.tsx';
import {DataTable, type Column} from '../../components/DataTable.tsx';
import {EmptyState} from '../../components/EmptyState.tsx';
import {ItemMenu} from '../../components/ItemMenu.tsx';
import {Page} from '../../components/Page.tsx';
import {PrimaryCell} from '../../components/PrimaryCell.tsx';
import {QueryState} from '../../components/QueryState.tsx';
import {useEditor} from '../../hooks/useEditor.ts';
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

export default function SchedulePage() {
  const {id: eventId, timezone} = useEvent();
  const sessions = api.useQuery('get', '/events/{eventId}/sessions', {
    params: {path: {eventId}},
  });
  const deleteSession = api.useMutation(
    'delete',
    '/events/{eventId}/settings/sessions/{sessionId}',
  );
  const editor = useEditor<Session>();

  const columns: Column<Session>[] = [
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
    {
      header: 'Actions',
      isActions: true,
      render: session => (
        <ItemMenu
          name={session.title}
          onEdit={() => editor.openItem(session)}
          onDelete={() =>
            deleteSession.mutateAsync({
              params: {path: {eventId, sessionId: session.id}},
            })
          }
        />
      ),
    },
  ];
  const addButton = <AddButton label="New session" onClick={editor.openNew} />;

  function renderDays(items: Session[]) {
    const dates = new Set(items.map(({startsAt}) => getDate(startsAt)));
    return [...dates].map(date => (
      <Stack key={date} gap="xs">
        <Title order={2}>{formatDay(date)}</Title>
        <DataTable
          label={formatDay(date)}
          columns={columns}
          rows={items.filter(({startsAt}) => getDate(startsAt) === date)}
          getRowKey={({id}) => id}
          onRowClick={editor.openItem}
          empty={null}
        />
      </Stack>
    ));
  }

  return (
    <Page
      title="Schedule"
      description={`Times are local to ${formatTimezone(timezone)}.`}
      actions={Boolean(sessions.data?.items.length) && addButton}>
      <QueryState query={sessions}>
        {({items}) =>
          items.length > 0 ? (
            renderDays(items)
          ) : (
            <Card>
              <EmptyState
                icon={IconCalendarTime}
                title="No sessions yet"
                message="Add panels, shows or workshops, so that staff can find the tickets that grant entry."
                action={addButton}
              />
            </Card>
          )
        }
      </QueryState>
      {editor.isOpen && (
        <SessionDialog session={editor.item} onClose={editor.close} />
      )}
    </Page>
  );
}
