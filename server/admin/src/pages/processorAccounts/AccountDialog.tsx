import {
  PasswordInput,
  Radio,
  Select,
  SimpleGrid,
  Text,
  TextInput,
} from '@mantine/core';
import {useForm} from '@mantine/form';
import {api, type Schemas} from '../../api/client.ts';
import {ChoiceCard} from '../../components/ChoiceCard.tsx';
import {FormModal} from '../../components/FormModal.tsx';
import {SwitchField} from '../../components/SwitchField.tsx';
import {useOrganization} from '../../layout/scope.ts';
import {notifySuccess} from '../../utils/notify.tsx';
import {
  createCredentials,
  createInitialValues,
  validateAccount,
  type AccountFormValues,
} from './accountFormValues.ts';
import {
  CREDENTIAL_FIELDS,
  PROCESSOR_LABELS,
  type CredentialField,
} from './processors.ts';

export function AccountDialog({
  account,
  onClose,
}: {
  account?: Schemas['ProcessorAccount'];
  onClose: () => void;
}) {
  const {organizationId, currency} = useOrganization();
  const create = api.useMutation(
    'post',
    '/organizations/{organizationId}/settings/processor-accounts',
  );
  const update = api.useMutation(
    'put',
    '/organizations/{organizationId}/settings/processor-accounts/{accountId}',
  );
  const form = useForm({
    initialValues: createInitialValues(account),
    validate: validateAccount,
  });
  const {psp, hasCredentials} = form.values;

  async function saveAccount(values: AccountFormValues) {
    const {name} = values;
    const credentials = createCredentials(values);
    await (account
      ? update.mutateAsync({
          params: {path: {organizationId, accountId: account.id}},
          body: hasCredentials ? {name, credentials} : {name},
        })
      : create.mutateAsync({
          params: {path: {organizationId}},
          body: {name, credentials},
        }));
    notifySuccess('Account saved');
  }

  function renderField({name, label, prefixes, isSecret}: CredentialField) {
    const path = `typed.${psp}.${name}`;
    const Field = isSecret ? PasswordInput : TextInput;
    return (
      <Field
        key={path}
        label={label}
        placeholder={prefixes && `${prefixes[0]}…`}
        autoComplete={isSecret ? 'new-password' : 'off'}
        spellCheck={false}
        {...form.getInputProps(path)}
      />
    );
  }

  return (
    <FormModal
      title={account ? 'Edit account' : 'Add processor account'}
      submitLabel="Save"
      form={form}
      onSave={saveAccount}
      onClose={onClose}>
      {!account && (
        <Radio.Group label="Processor" {...form.getInputProps('psp')}>
          <SimpleGrid cols={{base: 1, xs: 3}} spacing={8}>
            {Object.entries(PROCESSOR_LABELS).map(([value, label]) => (
              <ChoiceCard key={value} value={value} label={label} />
            ))}
          </SimpleGrid>
        </Radio.Group>
      )}
      <TextInput
        label="Account name"
        placeholder="Main box office"
        maxLength={60}
        data-autofocus
        {...form.getInputProps('name')}
      />
      {account && (
        <SwitchField
          label="Replace credentials"
          description="Use keys of the same merchant account, or its past payments can’t be refunded."
          {...form.getInputProps('hasCredentials', {type: 'checkbox'})}
        />
      )}
      {hasCredentials && (
        <>
          {psp !== 'stripe' && (
            <Select
              label="Environment"
              data={[
                {value: 'production', label: 'Production'},
                {value: 'sandbox', label: 'Sandbox'},
              ]}
              {...form.getInputProps('environment')}
            />
          )}
          {CREDENTIAL_FIELDS[psp].map(renderField)}
          <Text size="xs" c="dimmed">
            The account must charge in {currency}. Credentials are stored
            encrypted and never shown again.
          </Text>
        </>
      )}
    </FormModal>
  );
}
