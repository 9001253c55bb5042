import {Alert, Button} from '@mantine/core';
import {IconArchive, IconArchiveOff} from '@tabler/icons-react';
import {useState} from 'react';
import {api} from '../../api/client.ts';
import {Page} from '../../components/Page.tsx';
import {QueryState} from '../../components/QueryState.tsx';
import {useEvent} from '../../layout/scope.ts';
import {confirmAction} from '../../utils/confirmAction.tsx';
import {notifyOutcome, notifySuccess} from '../../utils/notify.tsx';
import {useProcessorAccounts} from '../processorAccounts/useProcessorAccounts.ts';
import {EventForm} from './EventForm.tsx';
import {getFormValues} from './eventFormValues.ts';

export default function EventSettingsPage() {
  const event = useEvent();
  const params = {path: {eventId: event.id}};
  const accounts = useProcessorAccounts();
  const updateEvent = api.useMutation('patch', '/events/{eventId}/settings');
  const updateArchived = api.useMutation(
    'put',
    '/events/{eventId}/settings/archive-state',
  );

  // A save remounts the form, so that it also shows other users' changes.
  const [saveCount, setSaveCount] = useState(0);

  function setArchived(isArchived: boolean) {
    notifyOutcome(
      updateArchived.mutateAsync({params, body: {isArchived}}),
      isArchived ? 'Event archived' : 'Event restored',
    );
  }

  function confirmArchive() {
    confirmAction({
      title: `Archive ${event.name}?`,
      message:
        'Sales stop and the event leaves the app’s list. Its orders and reports stay, and you can restore it.',
      confirmLabel: 'Archive',
      onConfirm: () => setArchived(true),
    });
  }

  const ActionIcon = event.isArchived ? IconArchiveOff : IconArchive;
  return (
    <Page
      title="Settings"
      actions={
        <Button
          variant="default"
          leftSection={<ActionIcon size={18} />}
          loading={updateArchived.isPending}
          onClick={
            event.isArchived ? () => setArchived(false) : confirmArchive
          }>
          {event.isArchived ? 'Restore event' : 'Archive event'}
        </Button>
      }>
      {event.isArchived && (
        <Alert color="warning" icon={<IconArchive size={18} />}>
          This event is archived. Staff don’t see it in the app.
        </Alert>
      )}
      <QueryState query={accounts}>
        {({items}) => (
          <EventForm
            key={saveCount}
            initialValues={getFormValues(event)}
            accounts={items}
            onSave={(_input, changes) =>
              updateEvent.mutateAsync({params, body: changes})
            }
            onSaved={() => {
              setSaveCount(saveCount + 1);
              notifySuccess('Settings saved');
            }}
          />
        )}
      </QueryState>
    </Page>
  );
}
