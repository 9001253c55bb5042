import {Button, Card, Modal, Stack, Text, TextInput} from '@mantine/core';
import {isNotEmpty, useForm} from '@mantine/form';
import {api, type Schemas} from '../../api/client.ts';
import {FormModal} from '../../components/FormModal.tsx';
import {useOrganization} from '../../layout/scope.ts';
import {notifySuccess} from '../../utils/notify.tsx';

interface PairReaderDialogProps {
  account: Schemas['ProcessorAccount'];
  onDeviceCode: (deviceCode: string) => void;
  onClose: () => void;
}

export function PairReaderDialog({
  account,
  onDeviceCode,
  onClose,
}: PairReaderDialogProps) {
  const {organizationId} = useOrganization();
  const pairReader = api.useMutation(
    'post',
    '/organizations/{organizationId}/settings/processor-accounts/{accountId}/readers',
  );
  // Square works the other way round: its terminal asks for a code from us.
  const needsReaderCode = account.psp !== 'square';
  const form = useForm({
    initialValues: {label: '', pairingCode: ''},
    validate: {
      label: isNotEmpty('Enter a name.'),
      pairingCode: needsReaderCode
        ? isNotEmpty('Enter the code that the reader shows.')
        : undefined,
    },
  });

  async function submitPairing({label, pairingCode}: typeof form.values) {
    const {deviceCode} = await pairReader.mutateAsync({
      params: {path: {organizationId, accountId: account.id}},
      body: {label, pairingCode: pairingCode || null},
    });
    if (deviceCode) {
      onDeviceCode(deviceCode);
    } else {
      notifySuccess('Reader paired');
    }
  }

  return (
    <FormModal
      title="Pair a reader"
      submitLabel={needsReaderCode ? 'Pair' : 'Get code'}
      size={440}
      form={form}
      onSave={submitPairing}
      onClose={onClose}>
      <TextInput
        label="Reader name"
        description="Staff choose the reader by this name."
        placeholder="Window 1"
        maxLength={60}
        data-autofocus
        {...form.getInputProps('label')}
      />
      {needsReaderCode && (
        <TextInput
          label="Pairing code"
          description="Connect the reader to the internet and have it show its code."
          maxLength={100}
          autoComplete="off"
          {...form.getInputProps('pairingCode')}
        />
      )}
    </FormModal>
  );
}

export function DeviceCodeDialog({
  deviceCode,
  onClose,
}: {
  deviceCode: string;
  onClose: () => void;
}) {
  return (
    <Modal
      opened
      title="Enter this code on the terminal"
      size={440}
      closeOnClickOutside={false}
      onClose={onClose}>
      <Stack>
        <Card ta="center" fz={40} fw={800} lts="0.15em" c="accent">
          {deviceCode}
        </Card>
        <Text size="sm" c="dimmed">
          Sign in on the Square Terminal with this device code within five
          minutes. The reader then appears in the list.
        </Text>
        <Button onClick={onClose}>Done</Button>
      </Stack>
    </Modal>
  );
}
