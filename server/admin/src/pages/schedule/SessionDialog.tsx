import {SimpleGrid, Text, TextInput} from '@mantine/core';
import {isNotEmpty, useForm} from '@mantine/form';
import {api, type Schemas} from '../../api/client.ts';
import {FormModal} from '../../components/FormModal.tsx';
import {LocalTimeInput} from '../../components/LocalTimeInput.tsx';
import {useEvent} from '../../layout/scope.ts';
import {formatLocalTime, formatTimezone} from '../../utils/format.ts';
import {getChanges} from '../../utils/getChanges.ts';
import {notifySuccess} from '../../utils/notify.tsx';
import {TicketTypeSelect} from '../ticketTypes/TicketTypeSelect.tsx';

const MISSING_TIME = 'Enter a date and a time.';

export function SessionDialog({
  session,
  onClose,
}: {
  session?: Schemas['Session'];
  onClose: () => void;
}) {
  const {id: eventId, timezone} = useEvent();
  const create = api.useMutation('post', '/events/{eventId}/settings/sessions');
  const update = api.useMutation(
    'patch',
    '/events/{eventId}/settings/sessions/{sessionId}',
  );

  const form = useForm({
    initialValues: {
      title: session?.title ?? '',
      startsAt: formatLocalTime(session?.startsAt ?? ''),
      endsAt: formatLocalTime(session?.endsAt ?? ''),
      ticketTypeIds: session?.ticketTypeIds ?? [],
    },
    validate: {
      title: isNotEmpty('Enter a title.'),
      startsAt: isNotEmpty(MISSING_TIME),
      endsAt: (endsAt, {startsAt}) => {
        if (!endsAt) {
          return MISSING_TIME;
        }
        return endsAt > startsAt ? null : 'Enter a time after the start.';
      },
    },
  });

  async function saveSession(body: Schemas['SessionInput']) {
    await (session
      ? update.mutateAsync({
          params: {path: {eventId, sessionId: session.id}},
          body: getChanges(form.getInitialValues(), body),
        })
      : create.mutateAsync({params: {path: {eventId}}, body}));
    notifySuccess('Session saved');
  }

  return (
    <FormModal
      title={session ? 'Edit session' : 'New session'}
      submitLabel="Save"
      form={form}
      onSave={saveSession}
      onClose={onClose}>
      <TextInput
        label="Title"
        maxLength={150}
        data-autofocus
        {...form.getInputProps('title')}
      />
      <div>
        <SimpleGrid cols={{base: 1, xs: 2}}>
          <LocalTimeInput label="Starts" {...form.getInputProps('startsAt')} />
          <LocalTimeInput label="Ends" {...form.getInputProps('endsAt')} />
        </SimpleGrid>
        <Text size="xs" c="dimmed" mt={6}>
          Local time in {formatTimezone(timezone)}.
        </Text>
      </div>
      <TicketTypeSelect
        description="The tickets that grant entry."
        {...form.getInputProps('ticketTypeIds')}
      />
    </FormModal>
  );
}
