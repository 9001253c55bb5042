import {Button, Group, TextInput} from '@mantine/core';
import {isNotEmpty, useForm} from '@mantine/form';
import {IconSearch} from '@tabler/icons-react';
import {api} from '../../api/client.ts';
import {getErrorMessage} from '../../api/problems.ts';
import {useOrganization} from '../../layout/scope.ts';

/** Searches on submit, not while typing: failed lookups are rate-limited. */
export function VoucherLookup({onFound}: {onFound: (id: string) => void}) {
  const {organizationId} = useOrganization();
  const form = useForm({
    initialValues: {code: ''},
    validate: {code: isNotEmpty('Enter the voucher’s 8-character code.')},
  });
  const findVoucher = api.useMutation(
    'get',
    '/organizations/{organizationId}/vouchers',
    {
      meta: {isReadOnly: true},
      onSuccess: voucher => onFound(voucher.id),
      onError: error => form.setFieldError('code', getErrorMessage(error)),
    },
  );

  return (
    <form
      onSubmit={form.onSubmit(query =>
        findVoucher.mutate({params: {path: {organizationId}, query}}),
      )}>
      <Group gap="xs" align="flex-start" wrap="nowrap">
        <TextInput
          aria-label="Voucher code"
          placeholder="Voucher code"
          leftSection={<IconSearch size={16} />}
          autoComplete="off"
          maxLength={40}
          {...form.getInputProps('code')}
        />
        <Button type="submit" variant="default" loading={findVoucher.isPending}>
          Find
        </Button>
      </Group>
    </form>
  );
}
