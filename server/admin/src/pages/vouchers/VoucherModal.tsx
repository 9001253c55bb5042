import {Button, Group, Modal, Stack, Text, Textarea} from '@mantine/core';
import {isNotEmpty, useForm} from '@mantine/form';
import {useState} from 'react';
import {api, type Schemas} from '../../api/client.ts';
import {FormModal} from '../../components/FormModal.tsx';
import {Money} from '../../components/Money.tsx';
import {PrimaryCell} from '../../components/PrimaryCell.tsx';
import {QueryState} from '../../components/QueryState.tsx';
import {StatusBadge} from '../../components/StatusBadge.tsx';
import {usePermission} from '../../layout/scope.ts';
import {formatDateTime} from '../../utils/format.ts';
import {notifySuccess} from '../../utils/notify.tsx';
import {ENTRY_LABELS, formatMaskedCode, VOUCHER_STATUSES} from './labels.ts';

type Voucher = Schemas['VoucherLedger'];

function VoidModal({
  voucher,
  onClose,
}: {
  voucher: Voucher;
  onClose: () => void;
}) {
  const voidVoucher = api.useMutation('post', '/vouchers/{voucherId}/void');
  const [idempotencyKey] = useState(() => crypto.randomUUID());
  const form = useForm({
    initialValues: {reason: ''},
    validate: {reason: isNotEmpty('Enter a reason for the audit log.')},
  });

  async function saveVoid(body: Schemas['VoidRequest']) {
    await voidVoucher.mutateAsync({
      params: {
        path: {voucherId: voucher.id},
        header: {'idempotency-key': idempotencyKey},
      },
      body,
    });
    notifySuccess('The voucher is void.');
  }

  return (
    <FormModal
      title={`Void voucher ${formatMaskedCode(voucher)}?`}
      submitLabel="Void voucher"
      isDestructive
      form={form}
      onSave={saveVoid}
      onClose={onClose}>
      <Text size="sm" c="dimmed">
        Its balance of <Money cents={voucher.balanceCents} /> is written off and
        can’t be spent. This can’t be undone, and the customer isn’t notified.
      </Text>
      <Textarea
        label="Reason"
        maxLength={500}
        data-autofocus
        {...form.getInputProps('reason')}
      />
    </FormModal>
  );
}

function Ledger({status, balanceCents, entries}: Voucher) {
  return (
    <>
      <Group justify="space-between">
        <Text fz={32} fw={800} lts="-0.03em">
          <Money cents={balanceCents} />
        </Text>
        <StatusBadge {...VOUCHER_STATUSES[status]} />
      </Group>
      {entries.map(entry => (
        <Group key={entry.id} justify="space-between" wrap="nowrap" fz="sm">
          <PrimaryCell
            title={[ENTRY_LABELS[entry.kind], entry.orderNumber]
              .filter(Boolean)
              .join(' · ')}
            caption={`${formatDateTime(entry.createdAt)} · ${entry.createdBy}`}
          />
          <Money cents={entry.amountCents} />
        </Group>
      ))}
    </>
  );
}

interface VoucherModalProps {
  voucherId: string;
  /** Supplies the time zone. */
  eventId?: string;
  onClose: () => void;
}

export function VoucherModal({voucherId, eventId, onClose}: VoucherModalProps) {
  const canVoid = usePermission('manage_settings');
  const [isVoiding, setIsVoiding] = useState(false);
  const query = api.useQuery('get', '/vouchers/{voucherId}', {
    params: {path: {voucherId}, query: {eventId}},
  });
  const voucher = query.data;

  if (voucher && isVoiding) {
    return <VoidModal voucher={voucher} onClose={() => setIsVoiding(false)} />;
  }
  return (
    <Modal
      opened
      title={`Voucher ${voucher ? formatMaskedCode(voucher) : ''}`}
      size={520}
      onClose={onClose}>
      <Stack>
        <QueryState query={query}>{data => <Ledger {...data} />}</QueryState>
        {canVoid && voucher?.status === 'active' && (
          <Button
            variant="light"
            color="danger"
            mt="xs"
            onClick={() => setIsVoiding(true)}>
            Void this voucher
          </Button>
        )}
      </Stack>
    </Modal>
  );
}
