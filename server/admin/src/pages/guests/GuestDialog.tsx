import {Avatar, Group, TextInput} from '@mantine/core';
import {isNotEmpty, useForm} from '@mantine/form';
import {useDebouncedValue} from '@mantine/hooks';
import {api, type Schemas} from '../../api/client.ts';
import {FormModal} from '../../components/FormModal.tsx';
import {useEvent} from '../../layout/scope.ts';
import {getChanges} from '../../utils/getChanges.ts';
import {notifySuccess} from '../../utils/notify.tsx';
import {
  normalizeOptionalUrl,
  validateOptionalUrl,
} from '../../utils/validators.ts';
import {TicketTypeSelect} from '../ticketTypes/TicketTypeSelect.tsx';

const PREVIEW_DELAY_MS = 500;

function normalizePhotoUrl<Fields extends {photoUrl?: string}>({
  photoUrl,
  ...fields
}: Fields) {
  return {
    ...fields,
    photoUrl:
      photoUrl === undefined ? undefined : normalizeOptionalUrl(photoUrl),
  };
}

export function GuestDialog({
  guest,
  onClose,
}: {
  guest?: Schemas['Guest'];
  onClose: () => void;
}) {
  const eventId = useEvent().id;
  const create = api.useMutation('post', '/events/{eventId}/settings/guests');
  const update = api.useMutation(
    'patch',
    '/events/{eventId}/settings/guests/{guestId}',
  );
  const storedPhotoUrl = guest?.photoUrl ?? '';
  const validatePhotoUrl = (url: string) =>
    url === storedPhotoUrl ? null : validateOptionalUrl(url);

  const form = useForm({
    initialValues: {
      name: guest?.name ?? '',
      photoUrl: storedPhotoUrl,
      ticketTypeIds: guest?.ticketTypeIds ?? [],
    },
    validate: {name: isNotEmpty('Enter a name.'), photoUrl: validatePhotoUrl},
  });
  const [previewUrl] = useDebouncedValue(
    form.values.photoUrl,
    PREVIEW_DELAY_MS,
  );

  async function saveGuest(values: typeof form.values) {
    await (guest
      ? update.mutateAsync({
          params: {path: {eventId, guestId: guest.id}},
          body: normalizePhotoUrl(getChanges(form.getInitialValues(), values)),
        })
      : create.mutateAsync({
          params: {path: {eventId}},
          body: normalizePhotoUrl(values),
        }));
    notifySuccess('Guest saved');
  }

  return (
    <FormModal
      title={guest ? 'Edit guest' : 'New guest'}
      submitLabel="Save"
      form={form}
      onSave={saveGuest}
      onClose={onClose}>
      <Group wrap="nowrap">
        <Avatar
          src={validatePhotoUrl(previewUrl) ? null : previewUrl}
          name={form.values.name}
          alt=""
          color="accent"
          size={68}
          radius="lg"
        />
        <TextInput
          label="Name"
          flex={1}
          maxLength={100}
          data-autofocus
          {...form.getInputProps('name')}
        />
      </Group>
      <TextInput
        label="Photo link (optional)"
        description="A square JPEG or PNG looks best."
        type="url"
        placeholder="https://"
        {...form.getInputProps('photoUrl')}
      />
      <TicketTypeSelect
        description="The tickets that include this guest."
        {...form.getInputProps('ticketTypeIds')}
      />
    </FormModal>
  );
}
