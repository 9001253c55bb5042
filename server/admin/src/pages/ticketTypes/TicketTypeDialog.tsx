import {Autocomplete, SimpleGrid, TextInput} from '@mantine/core';
import {isNotEmpty, useForm} from '@mantine/form';
import {api, type Schemas} from '../../api/client.ts';
import {FormModal} from '../../components/FormModal.tsx';
import {CountInput, MoneyInput} from '../../components/NumericInputs.tsx';
import {SwitchField} from '../../components/SwitchField.tsx';
import {useEvent} from '../../layout/scope.ts';
import {formatNumber} from '../../utils/format.ts';
import {getChanges} from '../../utils/getChanges.ts';
import {notifySuccess} from '../../utils/notify.tsx';
import {
  normalizeOptionalUrl,
  validateAmount,
  validateOptionalCount,
  validateOptionalUrl,
} from '../../utils/validators.ts';
import {useTicketTypes} from './useTicketTypes.ts';

interface TicketTypeDialogProps {
  ticketType?: Schemas['TicketTypeSettings'];
  onClose: () => void;
}

export function TicketTypeDialog({ticketType, onClose}: TicketTypeDialogProps) {
  const eventId = useEvent().id;
  const categories = new Set(
    useTicketTypes().data?.items.map(({category}) => category),
  );
  const create = api.useMutation(
    'post',
    '/events/{eventId}/settings/ticket-types',
  );
  const update = api.useMutation(
    'patch',
    '/events/{eventId}/settings/ticket-types/{ticketTypeId}',
  );
  const soldCount = ticketType?.soldCount ?? 0;

  const form = useForm({
    initialValues: {
      name: ticketType?.name ?? '',
      category: ticketType?.category ?? 'Admission',
      priceCents: ticketType?.priceCents ?? null,
      stock: ticketType?.stock ?? null,
      requiresHolder: ticketType?.requiresHolder ?? false,
      waiverUrl: ticketType?.waiverUrl ?? '',
    },
    validate: {
      name: isNotEmpty('Enter a name.'),
      category: isNotEmpty('Enter a category.'),
      priceCents: validateAmount,
      stock: stock =>
        stock !== null && stock < soldCount
          ? `Enter at least ${formatNumber(soldCount)}, the number sold.`
          : validateOptionalCount(stock),
      waiverUrl: validateOptionalUrl,
    },
  });

  async function saveTicketType(values: typeof form.values) {
    const body = {
      ...values,
      priceCents: Number(values.priceCents),
      waiverUrl: normalizeOptionalUrl(values.waiverUrl),
    };
    await (ticketType
      ? update.mutateAsync({
          params: {path: {eventId, ticketTypeId: ticketType.id}},
          body: getChanges(ticketType, body),
        })
      : create.mutateAsync({params: {path: {eventId}}, body}));
    notifySuccess('Ticket type saved');
  }

  return (
    <FormModal
      title={ticketType ? 'Edit ticket type' : 'New ticket type'}
      submitLabel="Save"
      form={form}
      onSave={saveTicketType}
      onClose={onClose}>
      <TextInput
        label="Name"
        maxLength={100}
        data-autofocus
        {...form.getInputProps('name')}
      />
      <Autocomplete
        label="Category"
        description="Staff filter the Sell list by category."
        maxLength={40}
        data={[...categories]}
        filter={({options}) => options}
        {...form.getInputProps('category')}
      />
      <SimpleGrid cols={2}>
        <MoneyInput
          label="Price"
          placeholder="0.00"
          {...form.getInputProps('priceCents')}
        />
        <CountInput
          label="Stock"
          placeholder="Unlimited"
          description={
            soldCount > 0 &&
            `The total, including ${formatNumber(soldCount)} sold.`
          }
          inputWrapperOrder={['label', 'input', 'description', 'error']}
          {...form.getInputProps('stock')}
        />
      </SimpleGrid>
      <TextInput
        label="Waiver link (optional)"
        description="E-mailed to the holder of each ticket."
        type="url"
        placeholder="https://"
        {...form.getInputProps('waiverUrl')}
      />
      <SwitchField
        label="Require the holder’s name"
        description="Staff enter a name for each ticket."
        {...form.getInputProps('requiresHolder', {type: 'checkbox'})}
      />
    </FormModal>
  );
}
